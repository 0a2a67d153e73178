import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black';
import type { TextStyle } from 'react-native';

import type { Language } from '@/domain/enums';

export const fontAssets = {
  Nunito_600SemiBold,
  Nunito_700Bold,
  Nunito_800ExtraBold,
  Nunito_900Black,
};

const WEIGHTS = {
  regular: { nunito: 'Nunito_600SemiBold', system: '400' },
  bold: { nunito: 'Nunito_700Bold', system: '600' },
  extraBold: { nunito: 'Nunito_800ExtraBold', system: '700' },
  black: { nunito: 'Nunito_900Black', system: '800' },
} as const;

export type FontWeight = keyof typeof WEIGHTS;

export const textVariants = {
  display: { fontSize: 40, lineHeight: 48, weight: 'black' },
  title: { fontSize: 28, lineHeight: 34, weight: 'black' },
  heading: { fontSize: 20, lineHeight: 26, weight: 'extraBold' },
  answerLarge: { fontSize: 20, lineHeight: 30, weight: 'regular' },
  answer: { fontSize: 18, lineHeight: 27, weight: 'regular' },
  label: { fontSize: 17, lineHeight: 23, weight: 'extraBold' },
  body: { fontSize: 17, lineHeight: 24, weight: 'regular' },
  caption: { fontSize: 14, lineHeight: 19, weight: 'bold' },
  footnote: { fontSize: 12, lineHeight: 16, weight: 'bold' },
} as const satisfies Record<string, TextStyle & { weight: FontWeight }>;

export type TextVariant = keyof typeof textVariants;

/** Nunito has no Han glyphs, so Chinese text uses the system font. */
export function getFontStyle(weight: FontWeight, language: Language): TextStyle {
  const { nunito, system } = WEIGHTS[weight];
  return language === 'zh' ? { fontWeight: system } : { fontFamily: nunito };
}
