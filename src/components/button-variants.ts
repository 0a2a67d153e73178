import { colors, tints, type TintName } from '@/theme/tokens';

import type { RaisedColors } from './RaisedPressable';

export type ButtonColors = RaisedColors & { text: string };

const createSolidColors = (fill: string, edge: string, text: string): ButtonColors => ({
  fill,
  edge,
  border: fill,
  text,
});

const VARIANTS = {
  primary: createSolidColors(colors.primary, colors.primaryEdge, colors.onPrimary),
  secondary: { fill: colors.surface, edge: colors.border, text: colors.primary },
  reward: createSolidColors(colors.reward, colors.rewardEdge, colors.text),
  danger: createSolidColors(colors.danger, colors.dangerEdge, colors.onPrimary),
  plain: { fill: colors.transparent, edge: colors.transparent, text: colors.primary },
  quiet: { fill: colors.transparent, edge: colors.transparent, text: colors.textSecondary },
  translucent: { fill: colors.highlight, edge: colors.transparent, text: colors.onPrimary },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS = createSolidColors(colors.disabled, colors.border, colors.textSecondary);

/** A named style, or a tint for a soft button. */
export type ButtonVariant = keyof typeof VARIANTS | TintName;

const isTintName = (variant: ButtonVariant): variant is TintName => variant in tints;

export function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  if (isDisabled) {
    return DISABLED_COLORS;
  }
  if (isTintName(variant)) {
    const { fill, border, text } = tints[variant];
    return { fill, edge: border, text };
  }
  return VARIANTS[variant];
}
