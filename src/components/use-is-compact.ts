import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 740;
const MAX_REGULAR_HEIGHT = 1000;

/** Returns whether the window is too short for the full-size layout of a screen. */
export function useIsCompact(): boolean {
  return useHeightVariant({ compact: true, regular: false, tall: false });
}

type ByWindowHeight<Value> = { compact?: Value; regular: Value; tall: Value };

/** Returns the value for the window's height: a small phone's, a phone's or a tablet's. */
export function useHeightVariant<Value>({
  regular,
  compact = regular,
  tall,
}: ByWindowHeight<Value>): Value {
  const { height } = useWindowDimensions();
  if (height < MIN_REGULAR_HEIGHT) {
    return compact;
  }
  return height > MAX_REGULAR_HEIGHT ? tall : regular;
}
