import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TextField } from '@/components/TextField';
import { layout } from '@/components/layout';
import { useHasLargeText } from '@/components/use-is-narrow';
import { colors, sizes, spacing } from '@/theme/tokens';

type Props = {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
};

/** An invisible copy of the text sets the height, which grows by lines at any text size. */
export function QuestionField({ value, placeholder, onChangeText, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  // Large text shows fewer lines, so that the composer still fits above the keyboard.
  const maxLineCount = hasLargeText ? 2 : 4;
  const shownPlaceholder = hasLargeText ? t('chat.composer.placeholders.short') : placeholder;
  return (
    <View style={layout.fill}>
      <View aria-hidden style={styles.sizer}>
        <AppText numberOfLines={maxLineCount} style={styles.text}>
          {value || shownPlaceholder}
        </AppText>
      </View>
      <TextField
        isLabelHidden
        multiline
        blurOnSubmit
        enterKeyHint="send"
        label={t('chat.composer.label')}
        value={value}
        placeholder={shownPlaceholder}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        containerStyle={StyleSheet.absoluteFill}
        style={[styles.text, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sizer: {
    paddingHorizontal: spacing.md + 2 + sizes.border,
    paddingVertical: spacing.md + sizes.border,
    opacity: 0,
  },
  text: { fontSize: 17, lineHeight: 24 },
  input: {
    flex: 1,
    paddingHorizontal: spacing.md + 2,
    borderRadius: 26,
    backgroundColor: colors.background,
    textAlignVertical: 'top',
  },
});
