import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { GradientPanel } from '@/components/GradientPanel';
import { IconButton } from '@/components/IconButton';
import { BAR_MAX_FONT_SCALE, MaxFontScaleContext } from '@/components/font-scale';
import { layout } from '@/components/layout';
import { Mascot } from '@/components/mascot/Mascot';
import { useHeightVariant } from '@/components/use-is-compact';
import { useHasLargeText } from '@/components/use-is-narrow';
import { openParentArea } from '@/modules/passcode/data/gate';
import { useProfile } from '@/modules/profile/data/profile.queries';
import { LevelProgressBar } from '@/modules/progress/ui/levels/LevelProgressBar';
import { colors, gradients, spacing, type Gradient } from '@/theme/tokens';

import { StatusPills } from './StatusPills';

/** Ends darker than `gradients.primary`, which keeps the small white text at 4.5:1 contrast. */
export const HEADER_GRADIENT: Gradient = [gradients.primary[0], colors.primaryEdge];
/** The height at the header's foot that the next card covers. */
export const HEADER_OVERLAP = 40;

const MASCOT_WIDTH_RATIO = 0.34;

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { width } = useWindowDimensions();
  const maxMascotSize = useHeightVariant({ regular: 136, tall: 210 });
  const { nickname, xp } = useProfile();

  return (
    <GradientPanel gradient={HEADER_GRADIENT} style={styles.header}>
      <View style={layout.column}>
        <View style={styles.topRow}>
          <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
            <StatusPills />
          </MaxFontScaleContext>
          <IconButton
            icon={Lock}
            variant="translucent"
            label={t('home.parentArea')}
            onPress={() => openParentArea('/parent')}
          />
        </View>
        <View style={styles.profile}>
          <View style={styles.summary}>
            <AppText role="heading" variant="title" color={colors.onPrimary}>
              {nickname ? t('home.greeting', { nickname }) : t('home.greetingWithoutNickname')}
            </AppText>
            <LevelProgressBar xp={xp} />
          </View>
          {!hasLargeText && <Mascot size={Math.min(maxMascotSize, width * MASCOT_WIDTH_RATIO)} />}
        </View>
      </View>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: spacing.sm,
    paddingBottom: HEADER_OVERLAP,
    borderBottomLeftRadius: spacing.xxl,
    borderBottomRightRadius: spacing.xxl,
  },
  topRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  profile: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    marginTop: -spacing.xs,
  },
  summary: { flex: 1, paddingTop: spacing.md, paddingBottom: spacing.lg },
});
