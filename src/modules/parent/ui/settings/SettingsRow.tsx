import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityProps } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useHasLargeText } from '@/components/use-is-narrow';
import { colors, spacing, tints, type TintName } from '@/theme/tokens';

export interface RowContent {
  icon: LucideIcon;
  tint: TintName;
  label: string;
  description?: string;
}

type Props = RowContent &
  Pick<AccessibilityProps, 'role' | 'aria-checked'> & {
    labelColor?: string;
    /** Follows the label, or moves below it when the row is too narrow. */
    detail?: ReactNode;
    control: ReactNode;
    onPress: () => void;
  };

/** The layout that `LinkRow` and `SwitchRow` share. The whole row is the target. */
export function SettingsRow({
  icon,
  tint,
  label,
  labelColor,
  description,
  detail,
  control,
  onPress,
  ...accessibilityProps
}: Props): ReactElement {
  const hasLargeText = useHasLargeText();

  function handlePress(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <Pressable
      onPress={handlePress}
      style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
      {...accessibilityProps}
    >
      {!hasLargeText && (
        <View style={[styles.iconTile, { backgroundColor: tints[tint].fill }]}>
          <Icon icon={icon} size={18} color={tints[tint].text} />
        </View>
      )}
      <View style={styles.content}>
        <View style={styles.text}>
          <AppText weight="bold" color={labelColor} style={styles.label}>
            {label}
          </AppText>
          {description !== undefined && (
            <AppText variant="caption" weight="regular" color={colors.textSecondary}>
              {description}
            </AppText>
          )}
        </View>
        {detail}
      </View>
      {control}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    minHeight: 52,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm,
  },
  pressedRow: { backgroundColor: colors.disabled },
  iconTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 32,
    height: 32,
    borderRadius: 10,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexShrink: 1 },
  label: { fontSize: 16, lineHeight: 22 },
});
