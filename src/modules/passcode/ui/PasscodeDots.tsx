import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, sizes, spacing } from '@/theme/tokens';

import { PASSCODE_LENGTH } from '../logic/lockout';

type Props = { digitCount: number; isInvalid: boolean };

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];

export function PasscodeDots({ digitCount, isInvalid }: Props): ReactElement {
  const { t } = useTranslation();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (isInvalid) {
      void notificationAsync(NotificationFeedbackType.Error);
      offset.set(withSequence(...SHAKE_OFFSETS.map((x) => withTiming(x, { duration: 60 }))));
    }
  }, [isInvalid, offset]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('passcode.keypad.progress', { current: digitCount, total: PASSCODE_LENGTH })}
      style={[styles.row, shakeStyle]}
    >
      {Array.from({ length: PASSCODE_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, isInvalid && styles.invalid, index < digitCount && styles.filled]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg + 2 },
  dot: {
    width: 20,
    height: 20,
    borderWidth: sizes.border,
    borderColor: colors.inactive,
    borderRadius: radii.round,
  },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
  invalid: { borderColor: colors.danger },
});
