import { router } from 'expo-router';
import Cake from 'lucide-react-native/icons/cake';
import ImageIcon from 'lucide-react-native/icons/image';
import Languages from 'lucide-react-native/icons/languages';
import Palette from 'lucide-react-native/icons/palette';
import Share2 from 'lucide-react-native/icons/share-2';
import UserRound from 'lucide-react-native/icons/user-round';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDatabaseMutation } from '@/database/hooks';
import { LANGUAGE_NAMES } from '@/domain/enums';
import { useActiveThemeId, useIsPremium } from '@/modules/premium/data/entitlement.queries';
import { updateProfile } from '@/modules/profile/data/profile.mutations';
import { useProfile } from '@/modules/profile/data/profile.queries';
import { bubbleThemes, radii } from '@/theme/tokens';

import { AgeSheet } from './AgeSheet';
import { LanguageSheet } from './LanguageSheet';
import { LinkRow } from './LinkRow';
import { NicknameSheet } from './NicknameSheet';
import { SettingsGroup } from './SettingsGroup';
import { SwitchRow } from './SwitchRow';

export function ChildSettings(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const isPremium = useIsPremium();
  const themeId = useActiveThemeId();
  const { mutate: saveChanges } = useDatabaseMutation(updateProfile);
  const [openSheet, setOpenSheet] = useState<'age' | 'language' | 'nickname' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <SettingsGroup title={t('parent.settings.title')}>
      <LinkRow
        icon={Cake}
        tint="amber"
        label={t('parent.settings.age')}
        value={profile.ageBracket.replace('-', '–')}
        onPress={() => setOpenSheet('age')}
      />
      <SwitchRow
        icon={ImageIcon}
        tint="green"
        label={t('parent.settings.pictures')}
        description={isPremium ? undefined : t('parent.settings.picturesNeedPremium')}
        value={profile.picturesEnabled}
        onChange={(picturesEnabled) => saveChanges({ picturesEnabled })}
      />
      <LinkRow
        icon={Languages}
        tint="blue"
        label={t('parent.settings.language')}
        value={profile.language ? LANGUAGE_NAMES[profile.language] : t('parent.settings.automatic')}
        onPress={() => setOpenSheet('language')}
      />
      <SwitchRow
        icon={Volume2}
        tint="violet"
        label={t('parent.settings.autoReadAloud')}
        description={t('parent.settings.autoReadAloudHint')}
        value={profile.autoReadAloud}
        onChange={(autoReadAloud) => saveChanges({ autoReadAloud })}
      />
      <SwitchRow
        icon={Share2}
        tint="orange"
        label={t('parent.settings.shareWithoutPasscode')}
        description={t('parent.settings.shareWithoutPasscodeHint')}
        value={profile.shareWithoutPasscode}
        onChange={(shareWithoutPasscode) => saveChanges({ shareWithoutPasscode })}
      />
      <LinkRow
        icon={UserRound}
        tint="pink"
        label={t('parent.settings.nickname')}
        value={profile.nickname || t('parent.settings.noNickname')}
        onPress={() => setOpenSheet('nickname')}
      />
      <LinkRow
        icon={Palette}
        tint="violet"
        label={t('parent.theme.title')}
        onPress={() => router.navigate('/parent/theme')}
      >
        <View style={[styles.swatch, { backgroundColor: bubbleThemes[themeId].fill }]} />
      </LinkRow>

      {openSheet === 'age' && <AgeSheet onClose={closeSheet} />}
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'nickname' && <NicknameSheet onClose={closeSheet} />}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 22, height: 22, borderRadius: radii.round },
});
