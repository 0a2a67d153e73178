import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IllustrationSource } from '@/theme/appearances';
import { radii, spacing, type TintName } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Illustration } from './Illustration';
import { getButtonColors } from './button-variants';

type Props = {
  label: string;
  tint: TintName | 'reward';
  icon?: LucideIcon;
  illustration?: IllustrationSource;
};

/** A label that cannot be pressed. Put it in a row, or it stretches. */
export function Pill({ label, tint, icon, illustration }: Props): ReactElement {
  const { fill, text } = getButtonColors(tint, false);
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      {icon && <Icon icon={icon} size={16} color={text} />}
      {illustration && <Illustration source={illustration} size={18} />}
      <AppText variant="caption" weight="extraBold" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + 1,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});
