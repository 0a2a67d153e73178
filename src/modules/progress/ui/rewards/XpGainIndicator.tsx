import sparkles from '@iconify-icons/fluent-emoji-flat/sparkles';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  Easing,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Illustration } from '@/components/Illustration';
import { useProfile } from '@/modules/profile/data/profile.queries';
import { colors, radii, sizes, spacing, tints } from '@/theme/tokens';

const DISPLAY_DURATION_MS = 1600;
const RISE_DISTANCE = 56;

/** Floats each rise of the profile's XP. Rises that overlap in time are added together. */
export function XpGainIndicator(): ReactElement | null {
  const { xp } = useProfile();
  const [shownXp, setShownXp] = useState(xp);

  useEffect(() => {
    if (xp === shownXp) {
      return undefined;
    }
    const timer = setTimeout(() => setShownXp(xp), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [shownXp, xp]);

  return xp > shownXp ? <FloatingXp key={xp} amount={xp - shownXp} /> : null;
}

/** XP arrives with an answer or a quiz result, whose announcement iOS would otherwise interrupt. */
function queueAnnouncement(message: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

function FloatingXp({ amount }: { amount: number }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const label = t('common.xpGain', { amount });

  useEffect(() => queueAnnouncement(label), [label]);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DISPLAY_DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  const motionStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.8, 1], [0, 1, 1, 0]),
    transform: [
      { translateY: interpolate(progress.get(), [0, 0.25, 1], [RISE_DISTANCE, spacing.lg, 0]) },
      { scale: interpolate(progress.get(), [0, 0.12, 0.2, 1], [0.6, 1.15, 1, 1]) },
    ],
  }));

  return (
    <View aria-hidden style={[styles.container, { top: insets.top + spacing.md }]}>
      <Animated.View testID="xp-gain" style={[styles.pill, !isMotionReduced && motionStyle]}>
        <Illustration source={sparkles} size={22} />
        <AppText variant="heading" weight="black" color={tints.amber.text}>
          {label}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: 0,
    left: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs + 2,
    borderWidth: sizes.edge,
    borderColor: colors.reward,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
});
