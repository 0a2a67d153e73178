import { use, useState, type ReactElement, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { useAppLanguage } from '@/i18n/i18n';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { getFontStyle } from '@/theme/typography';

import { AppText } from './AppText';
import { ErrorText } from './ErrorText';
import { MaxFontScaleContext } from './font-scale';

// `maxLength` is left out because it destroys pinyin composition: count, and show `error`.
type Props = Omit<TextInputProps, 'maxLength'> & {
  label: string;
  /** Leaves `label` to screen readers. */
  isLabelHidden?: boolean;
  error?: string;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden = false,
  error,
  containerStyle,
  style,
  ...inputProps
}: Props): ReactElement {
  const language = useAppLanguage();
  const maxFontScale = use(MaxFontScaleContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="caption" color={colors.textSecondary}>
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        autoComplete="off"
        maxFontSizeMultiplier={maxFontScale}
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          getFontStyle('regular', language),
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {error !== undefined && <ErrorText message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs + 2 },
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: sizes.border,
    borderColor: colors.border,
    borderRadius: radii.button,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: 18,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
});
