import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RaisedPressable } from '@/components/RaisedPressable';
import { getButtonColors } from '@/components/button-variants';
import { layout } from '@/components/layout';
import { useHeightVariant } from '@/components/use-is-compact';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

type Props = { isDisabled: boolean; onDigit: (digit: string) => void; onDelete: () => void };

const PHONE_SIZE = { maxWidth: 304, maxHeight: 344 };
const TABLET_SIZE = { maxWidth: 400, maxHeight: 440 };
const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

export function Keypad({ isDisabled, onDigit, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const maxSize = useHeightVariant({ regular: PHONE_SIZE, tall: TABLET_SIZE });
  const digitColors = getButtonColors('neutral', isDisabled);

  const renderDigit = (digit: string): ReactElement => (
    <RaisedPressable
      key={digit}
      aria-label={digit}
      disabled={isDisabled}
      onPress={() => onDigit(digit)}
      colors={digitColors}
      radius={radii.card}
      style={layout.fill}
      faceStyle={[layout.grow, styles.face]}
    >
      <AppText variant="title" color={digitColors.text} language="en" maxFontSizeMultiplier={1.4}>
        {digit}
      </AppText>
    </RaisedPressable>
  );

  return (
    <View style={[styles.keypad, maxSize]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={layout.fill} />
        {renderDigit('0')}
        <RaisedPressable
          aria-label={t('passcode.keypad.deleteDigit')}
          disabled={isDisabled}
          onPress={onDelete}
          colors={getButtonColors('quiet', false)}
          style={layout.fill}
          faceStyle={[layout.grow, styles.face]}
        >
          <Icon
            icon={Delete}
            size={30}
            color={isDisabled ? colors.inactive : colors.textSecondary}
          />
        </RaisedPressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The keys take the height that the screen leaves, from the minimum target size upwards.
  keypad: { flexGrow: 1, width: '100%', gap: spacing.sm + 2 },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.md, minHeight: sizes.target + sizes.edge },
  face: { alignItems: 'center', justifyContent: 'center' },
});
