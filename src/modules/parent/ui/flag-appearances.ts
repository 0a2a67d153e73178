import type { LucideIcon } from 'lucide-react-native';
import FlagIcon from 'lucide-react-native/icons/flag';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import type { TintName } from '@/theme/tokens';

import type { Flag } from '../logic/flags';

export const flagAppearances: Record<Flag, { icon: LucideIcon; tint: TintName }> = {
  support: { icon: HeartHandshake, tint: 'blue' },
  blocked: { icon: ShieldAlert, tint: 'pink' },
  reported: { icon: FlagIcon, tint: 'amber' },
};
