import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { layout } from '@/components/layout';
import { parseLocalDate } from '@/domain/local-date';
import { formatDate } from '@/i18n/format-date';
import { useAppLanguage } from '@/i18n/i18n';
import { colors, radii, spacing } from '@/theme/tokens';

import type { WeekSummary } from '../../data/recap.queries';

type Props = Pick<WeekSummary, 'days'>;

export function RecapDays({ days }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useAppLanguage();

  return (
    <Card style={layout.stack}>
      <AppText role="heading" variant="label">
        {t('progress.recap.days')}
      </AppText>
      <View style={styles.week}>
        {days.map(({ date, questionCount }) => {
          const day = parseLocalDate(date);
          const hasQuestions = questionCount > 0;
          return (
            <View
              key={date}
              accessible
              role="group"
              aria-label={t('progress.recap.day', {
                day: formatDate(day, 'fullDay', language),
                count: questionCount,
              })}
              style={styles.day}
            >
              <View style={[styles.circle, hasQuestions && styles.activeCircle]}>
                <AppText variant="label" maxFontSizeMultiplier={1.2} color={colors.onPrimary}>
                  {hasQuestions ? questionCount : ''}
                </AppText>
              </View>
              <AppText variant="footnote" maxFontSizeMultiplier={1.2} color={colors.textSecondary}>
                {formatDate(day, 'weekday', language)}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', gap: spacing.xs },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 40,
    aspectRatio: 1,
    borderRadius: radii.round,
    backgroundColor: colors.disabled,
  },
  activeCircle: { backgroundColor: colors.primary },
});
