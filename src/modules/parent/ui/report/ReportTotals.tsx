import lightBulb from '@iconify-icons/fluent-emoji-flat/light-bulb';
import openBook from '@iconify-icons/fluent-emoji-flat/open-book';
import spiralCalendar from '@iconify-icons/fluent-emoji-flat/spiral-calendar';
import sportsMedal from '@iconify-icons/fluent-emoji-flat/sports-medal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Illustration } from '@/components/Illustration';
import { useHasLargeText } from '@/components/use-is-narrow';
import { colors, radii, spacing } from '@/theme/tokens';

import type { MonthlyReport } from '../../data/report.queries';

type Props = { report: MonthlyReport };

export function ReportTotals({ report }: Props): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const totals = [
    { key: 'questions', count: report.questionCount, illustration: lightBulb },
    { key: 'activeDays', count: report.activeDayCount, illustration: spiralCalendar },
    { key: 'words', count: report.wordCount, illustration: openBook },
    { key: 'badges', count: report.badgeIds.length, illustration: sportsMedal },
  ] as const;
  return (
    <View style={styles.grid}>
      {totals.map(({ key, count, illustration }) => (
        <View key={key} accessible style={[styles.tile, hasLargeText && styles.wideTile]}>
          <View style={styles.figure}>
            <AppText variant="title" maxFontSizeMultiplier={1.3}>
              {count}
            </AppText>
            <Illustration source={illustration} size={30} />
          </View>
          <AppText variant="caption" color={colors.textSecondary}>
            {t(`parent.report.totals.${key}`, { count })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  wideTile: { flexBasis: '100%' },
  figure: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
