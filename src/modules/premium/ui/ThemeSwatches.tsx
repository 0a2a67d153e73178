import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { RaisedPressable } from '@/components/RaisedPressable';
import { bubbleThemes, colors, radii, sizes, spacing, type ThemeId } from '@/theme/tokens';

import { useIsPremium } from '../data/entitlement.queries';
import { openUpgrade } from '../data/open-upgrade';
import { isThemeAvailable, THEME_IDS } from '../logic/plan-limits';

type Props = { value: ThemeId; onChange: (themeId: ThemeId) => void };

/** The colour themes. One that the plan does not include opens Upgrade behind the gate. */
export function ThemeSwatches({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  return (
    <View role="radiogroup" style={styles.grid}>
      {THEME_IDS.map((themeId) => {
        const { fill, dark } = bubbleThemes[themeId];
        const name = t(`premium.themes.${themeId}`);
        const isAvailable = isThemeAvailable(themeId, isPremium);
        const isSelected = themeId === value;
        return (
          <View key={themeId} style={styles.cell}>
            <View style={[styles.ring, isSelected && { borderColor: fill }]}>
              <RaisedPressable
                role="radio"
                aria-checked={isSelected}
                aria-label={isAvailable ? name : t('premium.lockedTheme', { name })}
                onPress={() => (isAvailable ? onChange(themeId) : openUpgrade('premiumFeature'))}
                colors={{ fill, edge: dark, border: fill }}
                radius={radii.round}
                style={styles.swatch}
                faceStyle={styles.face}
              >
                {isSelected && <Icon icon={Check} color={colors.onPrimary} />}
                {!isAvailable && <Icon icon={Lock} size={18} color={colors.onPrimary} />}
              </RaisedPressable>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    rowGap: spacing.xs,
    width: '100%',
    maxWidth: 360,
  },
  cell: { width: '25%', alignItems: 'center' },
  ring: { padding: 2, borderWidth: 3, borderColor: colors.transparent, borderRadius: radii.round },
  swatch: { width: sizes.target, height: sizes.target },
  face: { alignItems: 'center', justifyContent: 'center' },
});
