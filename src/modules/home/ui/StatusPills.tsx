import fire from '@iconify-icons/fluent-emoji-flat/fire';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pill } from '@/components/Pill';
import { layout } from '@/components/layout';
import { useRemainingMessages } from '@/modules/chat/data/quota.queries';
import { useIsPremium } from '@/modules/premium/data/entitlement.queries';
import { useStreak } from '@/modules/progress/data/streak.queries';

/** The streak and the messages left today. */
export function StatusPills(): ReactElement {
  const { t } = useTranslation();
  const { data: streakCount } = useStreak();
  const isPremium = useIsPremium();
  const remainingCount = useRemainingMessages();

  return (
    <View style={[layout.fill, layout.wrappingRow]}>
      {streakCount !== undefined && (
        <View accessible role="group" aria-label={t('home.streak', { count: streakCount })}>
          <Pill
            tint="orange"
            illustration={fire}
            label={t('progress.dayCount', { count: streakCount })}
          />
        </View>
      )}
      {isPremium && <Pill tint="green" icon={MessageCircle} label={t('home.unlimited')} />}
      {remainingCount !== null && (
        <Pill
          tint="green"
          icon={MessageCircle}
          label={t('home.remaining', { count: remainingCount })}
        />
      )}
    </View>
  );
}
