import compass from '@iconify-icons/fluent-emoji-flat/compass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IllustrationTile } from '@/components/Illustration';
import { layout } from '@/components/layout';
import { useHasLargeText } from '@/components/use-is-narrow';
import type { TopicCount } from '@/modules/progress/data/activity.queries';
import { colors } from '@/theme/tokens';

import { TopicPills } from '../TopicPills';

type Props = { topics: TopicCount[] };

export function TopicsCard({ topics }: Props): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <Card style={layout.stack}>
      <AppText role="heading" variant="label">
        {t('parent.topicsExplored')}
      </AppText>
      {topics.length > 0 ? (
        <TopicPills topics={topics} />
      ) : (
        <View style={layout.row}>
          {!hasLargeText && <IllustrationTile source={compass} tint="blue" size={48} />}
          <AppText variant="caption" color={colors.textSecondary} style={layout.fill}>
            {t('parent.dashboard.noTopics')}
          </AppText>
        </View>
      )}
    </Card>
  );
}
