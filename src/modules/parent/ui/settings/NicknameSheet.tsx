import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { Sheet } from '@/components/Sheet';
import { updateProfile } from '@/modules/profile/data/profile.mutations';
import { useProfile } from '@/modules/profile/data/profile.queries';
import { isNicknameValid, normalizeNickname } from '@/modules/profile/logic/profile-rules';
import { NicknameField } from '@/modules/profile/ui/NicknameField';
import { colors } from '@/theme/tokens';

import { useSheetMutation } from '../../data/settings.mutations';

type Props = { onClose: () => void };

export function NicknameSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const [input, setInput] = useState(profile.nickname);
  const save = useSheetMutation(updateProfile, onClose);
  const saveNickname = (): void => save.mutate({ nickname: normalizeNickname(input) });

  return (
    <Sheet title={t('parent.settings.nickname')} onClose={onClose}>
      <AppText color={colors.textSecondary}>{t('parent.settings.nicknameHint')}</AppText>
      <NicknameField
        value={input}
        returnKeyType="done"
        onChange={setInput}
        onSubmit={saveNickname}
      />
      {save.isError && <ErrorText message={t('common.saveFailed')} />}
      <Button
        label={t('parent.settings.save')}
        isDisabled={!isNicknameValid(input)}
        isBusy={save.isPending}
        onPress={saveNickname}
      />
    </Sheet>
  );
}
