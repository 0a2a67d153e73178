import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, gradients, radii, type Gradient } from '@/theme/tokens';

type Props = {
  value: number;
  total: number;
  /** Read by screen readers. */
  label: string;
  gradient?: Gradient;
  trackColor?: string;
  height?: number;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({
  value,
  total,
  label,
  gradient = gradients.reward,
  trackColor = colors.border,
  height = 12,
  style,
}: Props): ReactElement {
  const percentage = Math.min(100, (100 * value) / total);
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percentage}%`) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={Math.min(value, total)}
      style={[styles.rounded, { height, backgroundColor: trackColor }, style]}
    >
      <Animated.View style={[styles.rounded, { height }, widthStyle]}>
        <LinearGradient
          colors={gradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: radii.round, overflow: 'hidden' },
});
