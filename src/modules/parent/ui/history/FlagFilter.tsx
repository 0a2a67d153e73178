import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RaisedPressable } from '@/components/RaisedPressable';
import { getButtonColors } from '@/components/button-variants';
import { layout } from '@/components/layout';
import { radii, sizes, spacing } from '@/theme/tokens';

import { FLAGS, type Flag } from '../../logic/flags';

/** A `value` of undefined shows every question. */
type Props = { value: Flag | undefined; onChange: (flag: Flag | undefined) => void };

export function FlagFilter({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" style={[layout.column, layout.wrappingRow, styles.options]}>
      {[undefined, ...FLAGS].map((flag) => {
        const optionColors = getButtonColors(flag === value ? 'primary' : 'neutral', false);
        return (
          <RaisedPressable
            key={flag ?? 'all'}
            role="radio"
            aria-checked={flag === value}
            onPress={() => onChange(flag)}
            colors={optionColors}
            radius={radii.round}
            style={styles.option}
            faceStyle={styles.face}
          >
            <AppText variant="caption" weight="extraBold" color={optionColors.text} isCentered>
              {t(`parent.history.filters.${flag ?? 'all'}`)}
            </AppText>
          </RaisedPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.xs, paddingVertical: spacing.sm },
  option: { flexGrow: 1, minWidth: sizes.target },
  face: { justifyContent: 'center', paddingHorizontal: spacing.xs + 2 },
});
