import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GradientPanel } from '@/components/GradientPanel';
import { layout } from '@/components/layout';
import { Mascot } from '@/components/mascot/Mascot';
import { useHeightVariant } from '@/components/use-is-compact';
import { useHasLargeText } from '@/components/use-is-narrow';
import { parseLocalDate, type LocalDate } from '@/domain/local-date';
import { formatDate } from '@/i18n/format-date';
import { useAppLanguage } from '@/i18n/i18n';
import { colors, gradients, radii, spacing, type Gradient } from '@/theme/tokens';

import type { Recap } from '../../data/recap.queries';
import type { DateRange } from '../../logic/calendar';

type Props = { kind: Recap['kind']; week: DateRange };

/** Ends darker than `gradients.adventure`, which keeps the small white text at 4.5:1 contrast. */
const BANNER_GRADIENT: Gradient = [gradients.adventure[0], colors.accent];

export function RecapBanner({ kind, week }: Props): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const mascotSize = useHeightVariant({ compact: 80, regular: 104, tall: 220 });
  const language = useAppLanguage();
  const formatDay = (date: LocalDate): string => formatDate(parseLocalDate(date), 'day', language);

  return (
    <GradientPanel gradient={BANNER_GRADIENT} style={[layout.row, styles.banner]}>
      <View style={styles.text}>
        <AppText variant="caption" weight="extraBold" color={colors.onPrimary}>
          {t('progress.recap.range', { start: formatDay(week.start), end: formatDay(week.end) })}
        </AppText>
        <AppText role="heading" variant="title" color={colors.onPrimary} style={styles.title}>
          {t(`progress.recap.${kind}.title`)}
        </AppText>
        <AppText variant="caption" color={colors.onPrimary}>
          {t(`progress.recap.${kind}.message`)}
        </AppText>
      </View>
      {!hasLargeText && (
        <Mascot pose={kind === 'active' ? 'celebrating' : 'greeting'} size={mascotSize} />
      )}
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.lg, borderRadius: radii.card },
  text: { flex: 1, gap: spacing.xs },
  title: { fontSize: 24, lineHeight: 29 },
});
