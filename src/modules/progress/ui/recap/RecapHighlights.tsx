import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IllustrationTile } from '@/components/Illustration';
import { layout } from '@/components/layout';
import { useHasLargeText } from '@/components/use-is-narrow';
import { topicAppearances } from '@/theme/appearances';
import { colors, spacing } from '@/theme/tokens';

import type { WeekSummary } from '../../data/recap.queries';
import { BadgeMedal } from '../BadgeMedal';

type Props = { summary: WeekSummary };

/** The week's top topic and its badges, each only if there is one. */
export function RecapHighlights({ summary: { topTopic, badgeIds } }: Props): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();

  return (
    <>
      {topTopic && (
        <Card accessible style={[layout.row, styles.topic]}>
          {!hasLargeText && (
            <IllustrationTile
              source={topicAppearances[topTopic].illustration}
              tint={topicAppearances[topTopic].tint}
              size={52}
            />
          )}
          <View style={layout.fill}>
            <AppText variant="caption" color={colors.textSecondary}>
              {t('progress.recap.topTopic')}
            </AppText>
            <AppText variant="heading">{t(`common.topics.${topTopic}`)}</AppText>
          </View>
        </Card>
      )}
      {badgeIds.length > 0 && (
        <Card style={layout.stack}>
          <AppText role="heading" variant="label">
            {t('progress.recap.badges')}
          </AppText>
          {badgeIds.map((badgeId) => (
            <View key={badgeId} style={hasLargeText ? layout.wrappingRow : layout.row}>
              <BadgeMedal badgeId={badgeId} size={44} isEarned />
              <AppText weight="bold" style={styles.badgeName}>
                {t(`progress.badges.${badgeId}.name`)}
              </AppText>
            </View>
          ))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badgeName: { flexShrink: 1 },
  topic: { padding: spacing.md },
});
