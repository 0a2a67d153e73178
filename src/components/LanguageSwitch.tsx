import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/domain/enums';
import { radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { RaisedPressable } from './RaisedPressable';
import { getButtonColors } from './button-variants';

type Props = { value: Language; onChange: (language: Language) => void };

export function LanguageSwitch({ value, onChange }: Props): ReactElement {
  return (
    <View role="radiogroup" style={styles.group}>
      {LANGUAGES.map((language) => {
        const optionColors = getButtonColors(language === value ? 'green' : 'quiet', false);
        return (
          <RaisedPressable
            key={language}
            role="radio"
            aria-checked={language === value}
            onPress={() => onChange(language)}
            colors={optionColors}
            radius={radii.round}
            faceStyle={styles.option}
          >
            <AppText
              variant="caption"
              weight="extraBold"
              color={optionColors.text}
              language={language}
            >
              {LANGUAGE_NAMES[language]}
            </AppText>
          </RaisedPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xs },
  option: { justifyContent: 'center', paddingHorizontal: spacing.md + 2 },
});
