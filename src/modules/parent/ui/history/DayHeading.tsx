import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { addLocalDays, parseLocalDate, type LocalDate } from '@/domain/local-date';
import { formatDateHeading } from '@/i18n/format-date';
import { useAppLanguage } from '@/i18n/i18n';
import { useToday } from '@/state/clock';
import { colors, spacing } from '@/theme/tokens';

type Props = { date: LocalDate };

export function DayHeading({ date }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useAppLanguage();
  const today = useToday();

  function formatDay(): string {
    if (date === today) {
      return t('common.today');
    }
    if (date === addLocalDays(today, -1)) {
      return t('common.yesterday');
    }
    const isThisYear = parseLocalDate(date).getFullYear() === parseLocalDate(today).getFullYear();
    return formatDateHeading(date, isThisYear ? 'fullDay' : 'date', language);
  }

  return (
    <AppText role="heading" variant="caption" color={colors.textSecondary} style={styles.heading}>
      {formatDay()}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs, marginLeft: spacing.xs },
});
