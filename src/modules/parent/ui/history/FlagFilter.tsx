import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { RaisedPressable } from '@/components/RaisedPressable';
import { getButtonColors } from '@/components/button-variants';
import { radii, sizes, spacing } from '@/theme/tokens';

import { FLAGS, type Flag } from '../../logic/flags';

/** A `value` of undefined shows every question. */
type Props = { value: Flag | undefined; onChange: (flag: Flag | undefined) => void };

export function FlagFilter({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.options}
    >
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
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
  },
  options: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  option: { flexGrow: 1, minWidth: sizes.target },
  face: { justifyContent: 'center', paddingHorizontal: spacing.xs + 2 },
});
