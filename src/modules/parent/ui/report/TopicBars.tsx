import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IllustrationTile } from '@/components/Illustration';
import { layout } from '@/components/layout';
import type { TopicCount } from '@/modules/progress/data/activity.queries';
import { topicAppearances } from '@/theme/appearances';
import { colors, radii, spacing } from '@/theme/tokens';

import { TopicPills } from '../TopicPills';

type Props = { topics: TopicCount[] };

const MAX_BAR_COUNT = 4;

/** Bars for the leading topics, and pills for the others. */
export function TopicBars({ topics }: Props): ReactElement {
  const { t } = useTranslation();
  const scale = Math.max(...topics.map((topic) => topic.questionCount));
  return (
    <>
      {topics.slice(0, MAX_BAR_COUNT).map(({ topicTag, questionCount }) => {
        const { illustration, tint } = topicAppearances[topicTag];
        return (
          <View key={topicTag} accessible style={layout.row}>
            <IllustrationTile source={illustration} tint={tint} size={36} />
            <View style={styles.topic}>
              <View style={styles.labels}>
                <AppText variant="caption">{t(`common.topics.${topicTag}`)}</AppText>
                <AppText variant="caption" weight="black">
                  {questionCount}
                </AppText>
              </View>
              {/* Not ProgressBar: an export could capture its animation halfway. */}
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${(100 * questionCount) / scale}%` }]} />
              </View>
            </View>
          </View>
        );
      })}
      {topics.length > MAX_BAR_COUNT && <TopicPills topics={topics.slice(MAX_BAR_COUNT)} />}
    </>
  );
}

const styles = StyleSheet.create({
  topic: { flex: 1, gap: spacing.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  track: { borderRadius: radii.round, backgroundColor: colors.disabled },
  bar: { height: 8, borderRadius: 4, backgroundColor: colors.decorative },
});
