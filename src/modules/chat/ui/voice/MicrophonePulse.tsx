import Check from 'lucide-react-native/icons/check';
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

export function MicrophonePulse({ isActive }: { isActive: boolean }): ReactElement {
  const scale = useSharedValue(1);
  const ringStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(
      isActive ? withRepeat(withTiming(PULSE_SCALE, { duration: 700 }), -1, true) : withTiming(1)
    );
  }, [isActive, scale]);

  return (
    <View aria-hidden style={styles.container}>
      <Animated.View style={[styles.rings, ringStyle]} />
      <View style={styles.center}>
        <Icon icon={isActive ? Mic : Check} size={40} color={colors.onPrimary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 152,
    height: 152,
  },
  rings: {
    ...StyleSheet.absoluteFill,
    borderWidth: 14,
    borderColor: tints.green.fill,
    borderRadius: radii.round,
    backgroundColor: tints.green.border,
  },
  center: { padding: 28, borderRadius: radii.round, backgroundColor: colors.primary },
});
