import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GradientPanel } from '@/components/GradientPanel';
import { layout } from '@/components/layout';
import { MascotHead } from '@/components/mascot/Mascot';
import type { LocalDate } from '@/domain/local-date';
import { formatDateHeading } from '@/i18n/format-date';
import { useAppLanguage } from '@/i18n/i18n';
import { colors, gradients, spacing, tints } from '@/theme/tokens';

import { BadgeGrid, HighlightList, WordList } from './ReportLists';
import { ReportTotals } from './ReportTotals';
import { TopicBars } from './TopicBars';
import type { MonthlyReport } from '../../data/report.queries';

type Props = { monthStart: LocalDate; report: MonthlyReport };

/** The exported image. Like a share card, it carries no nickname. */
export function ReportCard({ monthStart, report }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useAppLanguage();
  return (
    <>
      <GradientPanel gradient={gradients.primary} style={styles.header}>
        <View>
          <AppText variant="label" color={colors.onPrimary}>
            {t('parent.report.tagline')}
          </AppText>
          <AppText role="heading" variant="title" color={colors.onPrimary}>
            {formatDateHeading(monthStart, 'month', language)}
          </AppText>
        </View>
        <ReportTotals report={report} />
      </GradientPanel>

      <View style={styles.sections}>
        {report.topics.length > 0 && (
          <Section title={t('parent.topicsExplored')}>
            <TopicBars topics={report.topics} />
          </Section>
        )}
        {report.highlights.length > 0 && (
          <Section title={t('parent.report.highlights')}>
            <HighlightList highlights={report.highlights} />
          </Section>
        )}
        {report.wordCount > 0 && (
          <Section title={t('parent.report.newWords')}>
            <WordList words={report.words} wordCount={report.wordCount} />
          </Section>
        )}
        {report.badgeIds.length > 0 && (
          <Section title={t('parent.report.badgesEarned')}>
            <BadgeGrid badgeIds={report.badgeIds} />
          </Section>
        )}
      </View>

      <View style={styles.footer}>
        <MascotHead size={40} />
        <AppText variant="heading" weight="black" language="en" color={tints.green.text}>
          {t('common.appName')}
        </AppText>
      </View>
    </>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={layout.stack}>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, padding: 20 },
  sections: { gap: spacing.xl, padding: 20 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: tints.green.fill,
  },
});
