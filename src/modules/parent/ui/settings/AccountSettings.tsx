import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsPremium } from '@/modules/premium/data/entitlement.queries';

import { LinkRow } from './LinkRow';
import { ResetDialog } from './ResetDialog';
import { SettingsGroup } from './SettingsGroup';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const [isResetOpen, setIsResetOpen] = useState(false);
  return (
    <SettingsGroup title={t('parent.account.title')}>
      <LinkRow
        icon={Crown}
        tint="amber"
        label={t('parent.account.premium')}
        value={t(isPremium ? 'parent.account.premiumActive' : 'parent.account.seePlans')}
        onPress={() => router.navigate('/parent/upgrade')}
      />
      <LinkRow
        icon={KeyRound}
        tint="orange"
        label={t('parent.account.changePasscode')}
        onPress={() => router.navigate('/parent/passcode')}
      />
      <LinkRow
        icon={Trash}
        tint="pink"
        label={t('parent.account.resetAll')}
        isDestructive
        onPress={() => setIsResetOpen(true)}
      />
      {isResetOpen && <ResetDialog onClose={() => setIsResetOpen(false)} />}
    </SettingsGroup>
  );
}
