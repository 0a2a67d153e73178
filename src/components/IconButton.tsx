import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes } from '@/theme/tokens';

import { Icon } from './Icon';
import { RaisedPressable } from './RaisedPressable';
import { getButtonColors, type ButtonVariant } from './button-variants';
import { layout } from './layout';

type Props = {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: number;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'neutral',
  size = sizes.target,
  isDisabled = false,
}: Props): ReactElement {
  const buttonColors = getButtonColors(variant, isDisabled);
  return (
    <RaisedPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      colors={buttonColors}
      radius={radii.round}
      style={{ width: size, height: size + sizes.edge }}
      faceStyle={[layout.grow, styles.face]}
    >
      <Icon icon={icon} size={Math.round(size * 0.46)} color={buttonColors.text} />
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center' },
});
