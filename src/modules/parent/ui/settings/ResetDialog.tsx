import wastebasket from '@iconify-icons/fluent-emoji-flat/wastebasket';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { ErrorText } from '@/components/ErrorText';
import { IllustrationTile } from '@/components/Illustration';
import { TextField } from '@/components/TextField';

import { useResetAll } from '../../data/reset.mutations';
import { isResetConfirmed, RESET_WORD } from '../../logic/reset-confirmation';

type Props = { onClose: () => void };

export function ResetDialog({ onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [input, setInput] = useState('');
  const reset = useResetAll();
  return (
    <Dialog
      title={t('parent.reset.title')}
      message={t('parent.reset.message')}
      picture={<IllustrationTile source={wastebasket} tint="pink" size={64} />}
      onClose={onClose}
    >
      <TextField
        label={t('parent.reset.inputLabel', { word: RESET_WORD })}
        value={input}
        onChangeText={setInput}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      {reset.isError && <ErrorText message={t('parent.reset.failed')} />}
      <Button
        label={t('parent.reset.confirm')}
        variant="danger"
        isDisabled={!isResetConfirmed(input)}
        isBusy={reset.isPending}
        onPress={() => reset.mutate()}
      />
      {!reset.isPending && <Button label={t('common.cancel')} variant="quiet" onPress={onClose} />}
    </Dialog>
  );
}
