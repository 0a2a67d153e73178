import { use, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { Language } from '@/domain/enums';
import { useAppLanguage } from '@/i18n/i18n';
import { colors } from '@/theme/tokens';
import { getFontStyle, textVariants, type FontWeight, type TextVariant } from '@/theme/typography';

import { MaxFontScaleContext } from './font-scale';

type Props = TextProps & {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: string;
  isCentered?: boolean;
  /** The text's language, when it can differ from the app's. */
  language?: Language;
};

/** Large text scales less, as the system's does, so that one word still fits a narrow screen. */
const MAX_SCALED_FONT_SIZE = 40;

function useMaxFontScale(fontSize: number): number {
  return Math.max(1, Math.min(use(MaxFontScaleContext), MAX_SCALED_FONT_SIZE / fontSize));
}

export function AppText({
  variant = 'body',
  weight,
  color = colors.text,
  isCentered = false,
  language,
  style,
  ...textProps
}: Props): ReactElement {
  const appLanguage = useAppLanguage();
  const { weight: variantWeight, ...sizeStyle } = textVariants[variant];
  const fontStyle = getFontStyle(weight ?? variantWeight, language ?? appLanguage);
  const maxFontScale = useMaxFontScale(StyleSheet.flatten(style)?.fontSize ?? sizeStyle.fontSize);
  return (
    <Text
      accessibilityLanguage={language ?? appLanguage}
      maxFontSizeMultiplier={maxFontScale}
      style={[sizeStyle, fontStyle, { color }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
