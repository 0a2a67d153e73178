import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Language } from '@/domain/enums';
import { radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { RaisedPressable } from './RaisedPressable';
import { getButtonColors, type ButtonVariant } from './button-variants';
import { useHasLargeText } from './use-is-narrow';

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `small` is a pill; give it `alignSelf` or put it in a row. */
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  /** Follows the label, such as an XP pill. Large text takes its space. */
  accessory?: ReactNode;
  language?: Language;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  accessory,
  language,
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  style,
}: Props): ReactElement {
  const buttonColors = getButtonColors(variant, isDisabled);
  const hasLargeText = useHasLargeText();
  const isSmall = size === 'small';
  return (
    <RaisedPressable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      colors={buttonColors}
      radius={isSmall ? radii.sheet : radii.button}
      style={[styles.button, style]}
      faceStyle={[styles.face, !isSmall && styles.regularFace]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={buttonColors.text} />}
      {icon && !isBusy && <Icon icon={icon} size={isSmall ? 18 : 22} color={buttonColors.text} />}
      <AppText
        variant="label"
        color={buttonColors.text}
        language={language}
        isCentered
        style={[styles.label, isSmall ? styles.smallLabel : styles.regularLabel]}
      >
        {label}
      </AppText>
      {!hasLargeText && accessory}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%' },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.xs,
  },
  regularFace: { minHeight: 56 },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: 15, lineHeight: 20 },
  regularLabel: { fontSize: 18, lineHeight: 24 },
});
