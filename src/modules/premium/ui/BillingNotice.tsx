import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { useAnnouncement } from '@/components/use-announcement';
import { useHasLargeText } from '@/components/use-is-narrow';
import { spacing, tints, type TintName } from '@/theme/tokens';

import type { BillingOutcome } from '../data/billing.mutations';

type Props = { type: BillingOutcome | 'offline'; children?: ReactNode };

const APPEARANCES: Record<Props['type'], { icon: LucideIcon; tint: TintName }> = {
  success: { icon: CircleCheck, tint: 'green' },
  pending: { icon: Hourglass, tint: 'amber' },
  cancelled: { icon: Info, tint: 'blue' },
  nothingToRestore: { icon: Info, tint: 'blue' },
  error: { icon: CircleAlert, tint: 'pink' },
  unreachable: { icon: CircleAlert, tint: 'pink' },
  offline: { icon: WifiOff, tint: 'amber' },
};

export function BillingNotice({ type, children }: Props): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { icon, tint } = APPEARANCES[type];
  const color = tints[tint].text;
  const title = t(`premium.notices.${type}.title`);
  useAnnouncement(title);
  return (
    <Card tint={tint} style={styles.card}>
      <View role="alert" style={layout.row}>
        {!hasLargeText && <Icon icon={icon} color={color} />}
        <View style={layout.fill}>
          <AppText variant="caption" weight="black" color={color}>
            {title}
          </AppText>
          <AppText variant="caption" weight="regular" color={color}>
            {t(`premium.notices.${type}.message`)}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
});
