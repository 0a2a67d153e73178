import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ErrorText } from '@/components/ErrorText';
import { layout } from '@/components/layout';
import { colors, spacing } from '@/theme/tokens';

import { MAX_QUESTION_LENGTH } from '../../logic/question';

/** The AI notice and, once there is text, the character counter. */
export function ComposerCaption({ length }: { length: number }): ReactElement {
  const { t } = useTranslation();
  const isTooLong = length > MAX_QUESTION_LENGTH;
  return (
    <View style={[layout.row, styles.caption]}>
      <View style={layout.fill}>
        {isTooLong ? (
          <ErrorText message={t('chat.composer.tooLong')} />
        ) : (
          <AppText variant="footnote" color={colors.textSecondary} isCentered={length === 0}>
            {t('chat.aiNotice')}
          </AppText>
        )}
      </View>
      {length > 0 && (
        <AppText variant="footnote" color={isTooLong ? colors.danger : colors.textSecondary}>
          {t('chat.composer.characterCount', { length, maximum: MAX_QUESTION_LENGTH })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.xs },
});
