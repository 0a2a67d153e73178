import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { layout } from '@/components/layout';
import { bubbleThemes, colors, radii, spacing, type ThemeId } from '@/theme/tokens';

type Props = { themeId: ThemeId };

/** A short sample chat in the colour of `themeId`. */
export function ThemePreview({ themeId }: Props): ReactElement {
  const { t } = useTranslation();
  const questionStyle = [styles.question, { backgroundColor: bubbleThemes[themeId].fill }];
  return (
    <Card style={[layout.stack, styles.preview]}>
      <AppText role="heading" variant="caption" color={colors.textSecondary} isCentered>
        {t('parent.theme.preview')}
      </AppText>
      <AppText weight="bold" color={colors.onPrimary} style={questionStyle}>
        {t('parent.theme.sampleQuestion')}
      </AppText>
      <Card style={styles.answer}>
        <AppText>{t('parent.theme.sampleAnswer')}</AppText>
      </Card>
      <AppText weight="bold" color={colors.onPrimary} style={questionStyle}>
        {t('parent.theme.sampleFollowUp')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { backgroundColor: colors.background },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
  },
  answer: { alignSelf: 'flex-start', maxWidth: '85%', borderTopLeftRadius: spacing.xs },
});
