import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { colors } from '@/theme/tokens';

import { SettingsRow, type RowContent } from './SettingsRow';

type Props = RowContent & {
  /** The setting's current value. */
  value?: string;
  isDestructive?: boolean;
  onPress: () => void;
  /** Shown where there is no `value`. */
  children?: ReactNode;
};

export function LinkRow({ value, isDestructive, children, ...rowProps }: Props): ReactElement {
  return (
    <SettingsRow
      role="button"
      labelColor={isDestructive ? colors.danger : colors.text}
      detail={
        value === undefined ? (
          children
        ) : (
          <AppText variant="caption" color={colors.textSecondary}>
            {value}
          </AppText>
        )
      }
      control={<Icon icon={ChevronRight} size={20} />}
      {...rowProps}
    />
  );
}
