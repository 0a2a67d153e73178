import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Illustration } from '@/components/Illustration';
import { Pill } from '@/components/Pill';
import { layout } from '@/components/layout';
import { useHasLargeText } from '@/components/use-is-narrow';
import { BADGES } from '@/modules/progress/logic/badges';
import { BadgeMedal } from '@/modules/progress/ui/BadgeMedal';
import { topicAppearances } from '@/theme/appearances';
import { radii, spacing, tints } from '@/theme/tokens';

import type { MonthlyReport } from '../../data/report.queries';

export function HighlightList({ highlights }: Pick<MonthlyReport, 'highlights'>): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.highlights}>
      {highlights.map(({ topicTag, text, language }) => {
        const { illustration, tint } = topicAppearances[topicTag];
        const { fill, text: color } = tints[tint];
        return (
          <View key={topicTag} style={[layout.row, styles.highlight, { backgroundColor: fill }]}>
            {!hasLargeText && <Illustration source={illustration} size={26} />}
            <AppText weight="bold" color={color} language={language} style={layout.fill}>
              {text}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

export function WordList({
  words,
  wordCount,
}: Pick<MonthlyReport, 'words' | 'wordCount'>): ReactElement {
  const { t } = useTranslation();
  const omittedCount = wordCount - words.length;
  return (
    <View style={layout.wrappingRow}>
      {words.map(({ id, term }) => (
        <Pill key={id} label={term} tint="violet" />
      ))}
      {omittedCount > 0 && (
        <Pill label={t('parent.report.moreWords', { amount: omittedCount })} tint="gray" />
      )}
    </View>
  );
}

export function BadgeGrid({ badgeIds }: Pick<MonthlyReport, 'badgeIds'>): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.badges}>
      {BADGES.filter(({ id }) => badgeIds.includes(id)).map(({ id }) => (
        <View key={id} style={[styles.badge, hasLargeText && styles.wideBadge]}>
          <BadgeMedal badgeId={id} size={60} isEarned />
          <AppText variant="footnote" maxFontSizeMultiplier={1.3} isCentered>
            {t(`progress.badges.${id}.name`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  highlights: { gap: spacing.sm },
  highlight: {
    padding: spacing.md,
    borderRadius: radii.button,
    borderBottomLeftRadius: spacing.xs,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  badge: { alignItems: 'center', gap: spacing.xs, width: '33.3%', paddingHorizontal: 2 },
  wideBadge: { width: '50%' },
});
