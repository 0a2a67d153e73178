import crown from '@iconify-icons/fluent-emoji-flat/crown';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GradientPanel } from '@/components/GradientPanel';
import { Illustration } from '@/components/Illustration';
import { useIsCompact } from '@/components/use-is-compact';
import { useHasLargeText } from '@/components/use-is-narrow';
import { colors, gradients, radii, spacing } from '@/theme/tokens';

type Props = { title: string; message: string; children?: ReactNode };

export function PremiumHero({ title, message, children }: Props): ReactElement {
  const isCompact = useIsCompact();
  const hasLargeText = useHasLargeText();
  return (
    <GradientPanel gradient={gradients.adventure} style={styles.panel}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText
            role="heading"
            variant={isCompact ? 'heading' : 'title'}
            weight="black"
            color={colors.onPrimary}
          >
            {title}
          </AppText>
          <AppText variant="caption" color={colors.onPrimary}>
            {message}
          </AppText>
        </View>
        {!hasLargeText && (
          <View style={styles.crown}>
            <Illustration source={crown} size={isCompact ? 56 : 80} />
          </View>
        )}
      </View>
      {children}
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'flex-start', gap: spacing.md, padding: 20, borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  crown: { transform: [{ rotate: '10deg' }] },
});
