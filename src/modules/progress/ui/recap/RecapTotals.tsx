import fire from '@iconify-icons/fluent-emoji-flat/fire';
import lightBulb from '@iconify-icons/fluent-emoji-flat/light-bulb';
import openBook from '@iconify-icons/fluent-emoji-flat/open-book';
import star from '@iconify-icons/fluent-emoji-flat/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { layout } from '@/components/layout';
import { useHasLargeText, useIsNarrow } from '@/components/use-is-narrow';
import { spacing, tints } from '@/theme/tokens';

import type { WeekSummary } from '../../data/recap.queries';

type Props = { summary: WeekSummary };

export function RecapTotals({ summary }: Props): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const isStacked = useIsNarrow() && !hasLargeText;
  const streak = t('progress.dayCount', { count: summary.streakCount });
  const totals = [
    { key: 'questions', value: summary.questionCount, illustration: lightBulb, tint: 'blue' },
    { key: 'words', value: summary.wordCount, illustration: openBook, tint: 'violet' },
    { key: 'xp', value: summary.xp, illustration: star, tint: 'amber' },
    { key: 'streak', value: streak, illustration: fire, tint: 'orange' },
  ] as const;

  return (
    <View style={styles.grid}>
      {totals.map(({ key, value, illustration, tint }) => {
        const label = t(`progress.recap.${key}`);
        return (
          <Card
            key={key}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            tint={tint}
            style={[styles.tile, hasLargeText && styles.fullWidthTile]}
          >
            <View style={!isStacked && layout.wrappingRow}>
              <Illustration source={illustration} size={30} />
              <AppText variant="title" color={tints[tint].text} style={styles.value}>
                {value}
              </AppText>
            </View>
            <AppText variant="caption" weight="extraBold" color={tints[tint].text}>
              {label}
            </AppText>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexBasis: '40%', gap: spacing.xs, padding: spacing.md },
  fullWidthTile: { flexBasis: '100%' },
  value: { fontSize: 24 },
});
