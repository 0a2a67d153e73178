import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { layout } from '@/components/layout';
import { useProfile } from '@/modules/profile/data/profile.queries';
import { sumQuestionCounts, type DayCount } from '@/modules/progress/data/activity.queries';
import { colors, spacing } from '@/theme/tokens';

import { ActivityChart } from './ActivityChart';

type Props = { days: DayCount[] };

export function ActivityCard({ days }: Props): ReactElement {
  const { t } = useTranslation();
  const { nickname } = useProfile();
  return (
    <Card style={layout.stack}>
      <View style={styles.header}>
        <AppText role="heading" variant="label" style={styles.title}>
          {nickname
            ? t('parent.dashboard.namedActivity', { nickname })
            : t('parent.dashboard.activity')}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {t('parent.questionCount', { count: sumQuestionCounts(days) })}
        </AppText>
      </View>
      <ActivityChart days={days} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
