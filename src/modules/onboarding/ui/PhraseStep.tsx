import memo from '@iconify-icons/fluent-emoji-flat/memo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { layout } from '@/components/layout';
import { useIsCompact } from '@/components/use-is-compact';
import { colors, radii, spacing, tints } from '@/theme/tokens';

import { StepLayout } from './StepLayout';
import { openSetupStep, useSetup } from '../data/setup-context';

/** Above this scale, a long word would break in the middle in two columns. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.2;

export function PhraseStep(): ReactElement {
  const { t } = useTranslation();
  const { phrase } = useSetup();
  const isCompact = useIsCompact();
  const isSingleColumn = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
  return (
    <StepLayout
      step="phrase"
      title={t('onboarding.phrase.title')}
      description={t('onboarding.phrase.description')}
      footer={
        <Button label={t('onboarding.phrase.next')} onPress={() => openSetupStep('confirmation')} />
      }
    >
      <Card role="list" style={[styles.grid, isCompact && styles.compactGrid]}>
        {phrase.map((word, index) => (
          <View
            key={index}
            accessible
            role="listitem"
            aria-label={`${index + 1}. ${word}`}
            style={[
              styles.item,
              isCompact && styles.compactItem,
              isSingleColumn && styles.wideItem,
            ]}
          >
            <AppText variant="caption" color={colors.primary} isCentered style={styles.number}>
              {index + 1}
            </AppText>
            <AppText variant={isCompact ? 'label' : 'heading'} style={layout.fill}>
              {word}
            </AppText>
          </View>
        ))}
      </Card>
      <Card tint="amber" style={[layout.row, styles.advice]}>
        <Illustration source={memo} size={36} />
        <AppText variant="caption" color={tints.amber.text} style={layout.fill}>
          {t('onboarding.phrase.advice')}
        </AppText>
      </Card>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.md },
  compactGrid: { gap: spacing.xs, padding: spacing.sm },
  item: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs + 2,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  compactItem: { paddingVertical: spacing.xs + 1 },
  wideItem: { flexBasis: '100%' },
  number: { minWidth: 24 },
  advice: { padding: spacing.md },
});
