import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { colors, sizes } from '@/theme/tokens';

type Props = { icon: LucideIcon; size?: number; color?: string };

export function Icon({
  icon: Glyph,
  size = 22,
  color = colors.textSecondary,
}: Props): ReactElement {
  return (
    <Glyph
      aria-hidden
      size={size}
      color={color}
      strokeWidth={sizes.iconStroke}
      style={{ flexShrink: 0 }}
    />
  );
}
