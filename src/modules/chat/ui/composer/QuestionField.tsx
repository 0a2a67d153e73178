import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TextField } from '@/components/TextField';
import { layout } from '@/components/layout';
import { colors, sizes, spacing } from '@/theme/tokens';

type Props = {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
};

const MAX_VISIBLE_LINE_COUNT = 4;

/** An invisible copy of the text sets the height, which grows by lines at any text size. */
export function QuestionField({ value, placeholder, onChangeText, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();
  // Large text shows fewer lines, so that the composer still fits above the keyboard.
  const maxLineCount = Math.ceil(MAX_VISIBLE_LINE_COUNT / useWindowDimensions().fontScale);
  return (
    <View style={layout.fill}>
      <View aria-hidden style={styles.sizer}>
        <AppText numberOfLines={maxLineCount} style={styles.text}>
          {value || placeholder}
        </AppText>
      </View>
      <TextField
        isLabelHidden
        multiline
        blurOnSubmit
        enterKeyHint="send"
        label={t('chat.composer.label')}
        value={value}
        placeholder={placeholder}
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
