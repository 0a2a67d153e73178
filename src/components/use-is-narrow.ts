import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_ILLUSTRATED_ROW_WIDTH = 260;

/** Returns the window's width divided by the system's font scale. */
function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Returns whether the window is narrow for the text size, as on a small phone or with large text. */
export function useIsNarrow(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}

/** Returns whether the text is so large that a long word does not fit beside a picture. */
export function useHasLargeText(): boolean {
  return useScaledWidth() < MIN_ILLUSTRATED_ROW_WIDTH;
}
