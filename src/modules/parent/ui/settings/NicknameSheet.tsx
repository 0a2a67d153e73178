import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorText } from '@/components/ErrorText';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { updateProfile } from '@/modules/profile/data/profile.mutations';
import { useProfile } from '@/modules/profile/data/profile.queries';
import {
  isNicknameValid,
  MAX_NICKNAME_LENGTH,
  normalizeNickname,
} from '@/modules/profile/logic/profile-rules';
import { colors } from '@/theme/tokens';

import { useSheetMutation } from '../../data/settings.mutations';

type Props = { onClose: () => void };

export function NicknameSheet({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const [input, setInput] = useState(profile.nickname);
  const save = useSheetMutation(updateProfile, onClose);

  const isTooLong = !isNicknameValid(input);

  function handleSave(): void {
    if (!isTooLong) {
      save.mutate({ nickname: normalizeNickname(input) });
    }
  }

  return (
    <Sheet title={t('parent.settings.nickname')} onClose={onClose}>
      <AppText color={colors.textSecondary}>{t('parent.settings.nicknameHint')}</AppText>
      <TextField
        label={t('parent.settings.nicknameLabel')}
        value={input}
        onChangeText={setInput}
        onSubmitEditing={handleSave}
        error={
          isTooLong ? t('parent.settings.nicknameTooLong', { max: MAX_NICKNAME_LENGTH }) : undefined
        }
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      {save.isError && <ErrorText message={t('common.saveFailed')} />}
      <Button
        label={t('parent.settings.save')}
        isDisabled={isTooLong}
        isBusy={save.isPending}
        onPress={handleSave}
      />
    </Sheet>
  );
}
