import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { layout } from '@/components/layout';
import { Mascot } from '@/components/mascot/Mascot';
import { useAnnouncement } from '@/components/use-announcement';
import { colors, radii, spacing } from '@/theme/tokens';

const DOT_DELAYS_MS = [0, 160, 320];
const PULSE_DURATION_MS = 480;

export function ThinkingBubble(): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('chat.reply.thinking'));
  return (
    <View style={layout.row}>
      <Mascot pose="thinking" size={72} />
      <Card style={styles.bubble}>
        <View style={styles.dots}>
          {DOT_DELAYS_MS.map((delayMs) => (
            <PulsingDot key={delayMs} delayMs={delayMs} />
          ))}
        </View>
        <AppText variant="caption" color={colors.textSecondary}>
          {t('chat.reply.thinking')}
        </AppText>
      </Card>
    </View>
  );
}

function PulsingDot({ delayMs }: { delayMs: number }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    const pulse = withRepeat(withTiming(0.25, { duration: PULSE_DURATION_MS }), -1, true);
    opacity.set(withDelay(delayMs, pulse));
  }, [delayMs, opacity]);
  return <Animated.View style={[styles.dot, { opacity }]} />;
}

const styles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    gap: spacing.xs + 2,
    paddingVertical: spacing.md,
    borderTopLeftRadius: spacing.xs,
  },
  dots: { flexDirection: 'row', gap: spacing.xs + 2 },
  dot: { width: 10, height: 10, borderRadius: radii.round, backgroundColor: colors.decorative },
});
