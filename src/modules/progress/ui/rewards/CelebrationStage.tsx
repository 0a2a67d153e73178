import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';

import { GradientPanel } from '@/components/GradientPanel';
import { Mascot } from '@/components/mascot/Mascot';
import { colors, gradients, radii, spacing, tints } from '@/theme/tokens';

type Props = { medal?: ReactElement };

const CONFETTI_COLORS = [
  colors.reward,
  colors.decorativeLight,
  tints.pink.border,
  colors.surface,
  tints.blue.border,
];
const CONFETTI_COUNT = 30;
/** The golden angle spreads any number of pieces evenly around the centre. */
const CONFETTI_ANGLE_STEP = 2.39996;

/** The mascot and `medal` spring in with a burst of confetti. Reduce Motion shows the last frame. */
export function CelebrationStage({ medal }: Props): ReactElement {
  const progress = useSharedValue(0);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: progress.get() }] }));

  useEffect(() => {
    progress.set(withSpring(1, { duration: 900, dampingRatio: 0.55 }));
  }, [progress]);

  return (
    <GradientPanel gradient={gradients.adventure} style={styles.stage}>
      {Array.from({ length: CONFETTI_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
      <Animated.View style={[styles.figures, scaleStyle]}>
        <Mascot pose="celebrating" size={medal ? 108 : 128} />
        {medal}
      </Animated.View>
    </GradientPanel>
  );
}

function ConfettiPiece({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactElement {
  const angle = index * CONFETTI_ANGLE_STEP;
  const distance = 0.65 + (0.45 * index) / CONFETTI_COUNT;
  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.cos(angle) * 160 * distance * progress.get() },
      { translateY: Math.sin(angle) * 80 * distance * progress.get() },
      { rotate: `${(angle % Math.PI) + 2 * Math.PI * progress.get()}rad` },
    ],
  }));
  const backgroundColor = CONFETTI_COLORS[index % CONFETTI_COLORS.length];

  return (
    <Animated.View
      style={[
        styles.confetti,
        index % 3 === 0 && styles.roundConfetti,
        { backgroundColor },
        motionStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  stage: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: 164,
    marginBottom: spacing.xs,
    borderRadius: radii.card,
  },
  figures: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.xs,
  },
  confetti: { position: 'absolute', width: 12, height: 6, borderRadius: 2 },
  roundConfetti: { width: 7, height: 7, borderRadius: radii.round },
});
