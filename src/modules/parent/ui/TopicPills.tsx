import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '@/components/Pill';
import { layout } from '@/components/layout';
import type { TopicCount } from '@/modules/progress/data/activity.queries';
import { topicAppearances } from '@/theme/appearances';

type Props = { topics: TopicCount[] };

export function TopicPills({ topics }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={layout.wrappingRow}>
      {topics.map(({ topicTag, questionCount }) => (
        <Pill
          key={topicTag}
          label={`${t(`common.topics.${topicTag}`)} ${questionCount}`}
          {...topicAppearances[topicTag]}
        />
      ))}
    </View>
  );
}
