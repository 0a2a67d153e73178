import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { spacing } from '@/theme/tokens';

const DURATION_MS = 220;

/** Fades `children` in from below. Only a transform moves, so the list's measurements hold. */
export function RiseIn({ children }: { children: ReactNode }): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: DURATION_MS })), [progress]);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.md }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
