import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { RaisedPressable } from './RaisedPressable';
import { getButtonColors } from './button-variants';
import { BAR_MAX_FONT_SCALE } from './font-scale';
import { layout } from './layout';

type Props<Value extends string> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const segmentColors = getButtonColors(
          option.value === value ? 'secondary' : 'quiet',
          false
        );
        return (
          <RaisedPressable
            key={option.value}
            role="tab"
            aria-selected={option.value === value}
            onPress={() => onChange(option.value)}
            colors={segmentColors}
            radius={radii.button - spacing.xs}
            style={styles.segment}
            faceStyle={[layout.grow, styles.face]}
          >
            <AppText
              variant="label"
              color={segmentColors.text}
              maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              isCentered
            >
              {option.label}
            </AppText>
          </RaisedPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.disabled,
  },
  segment: { flex: 1 },
  face: { justifyContent: 'center', paddingHorizontal: spacing.xs },
});
