import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { layout } from '@/components/layout';
import { useIsCompact } from '@/components/use-is-compact';
import { bubbleThemes, colors, radii, spacing, type ThemeId } from '@/theme/tokens';

type Props = { themeId: ThemeId };

/** A short sample chat in the colour of `themeId`. */
export function ThemePreview({ themeId }: Props): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <Card style={[layout.stack, styles.preview]}>
      <AppText role="heading" variant="caption" color={colors.textSecondary} isCentered>
        {t('parent.theme.preview')}
      </AppText>
      <QuestionBubble themeId={themeId} text={t('parent.theme.sampleQuestion')} />
      <Card style={styles.answer}>
        <AppText>{t('parent.theme.sampleAnswer')}</AppText>
      </Card>
      {!isCompact && <QuestionBubble themeId={themeId} text={t('parent.theme.sampleFollowUp')} />}
    </Card>
  );
}

function QuestionBubble({ themeId, text }: Props & { text: string }): ReactElement {
  return (
    <View style={[styles.question, { backgroundColor: bubbleThemes[themeId].fill }]}>
      <AppText weight="bold" color={colors.onPrimary}>
        {text}
      </AppText>
    </View>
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
