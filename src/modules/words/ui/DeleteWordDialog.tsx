import wastebasket from '@iconify-icons/fluent-emoji-flat/wastebasket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { IllustrationTile } from '@/components/Illustration';
import { useDatabaseMutation } from '@/database/hooks';
import type { Word } from '@/database/schema/words';

import { deleteWord } from '../data/word.mutations';

type Props = { word: Word; onClose: () => void };

export function DeleteWordDialog({ word, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const deletion = useDatabaseMutation(deleteWord);
  return (
    <Dialog
      title={t('words.list.deleteTitle', { term: word.term })}
      message={t('words.list.deleteMessage')}
      picture={<IllustrationTile source={wastebasket} size={72} tint="pink" />}
      onClose={onClose}
    >
      <Button
        variant="danger"
        label={t('common.delete')}
        isBusy={deletion.isPending}
        onPress={() => deletion.mutate(word.id, { onSettled: onClose })}
      />
      <Button variant="secondary" label={t('words.list.keep')} onPress={onClose} />
    </Dialog>
  );
}
