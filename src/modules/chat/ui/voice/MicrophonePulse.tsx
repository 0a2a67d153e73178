import Mic from 'lucide-react-native/icons/mic';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { colors, radii, tints } from '@/theme/tokens';

const PULSE_SCALE = 0.86;

export function MicrophonePulse({ size }: { size: number }): ReactElement {
  const scale = useSharedValue(1);
  const ringStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withRepeat(withTiming(PULSE_SCALE, { duration: 700 }), -1, true));
  }, [scale]);

  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <Animated.View style={[styles.rings, ringStyle]} />
      <View style={[styles.center, { padding: size * 0.18 }]}>
        <Icon icon={Mic} size={Math.round(size * 0.26)} color={colors.onPrimary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  rings: {
    ...StyleSheet.absoluteFill,
    borderWidth: 12,
    borderColor: tints.green.fill,
    borderRadius: radii.round,
    backgroundColor: tints.green.border,
  },
  center: { borderRadius: radii.round, backgroundColor: colors.primary },
});
