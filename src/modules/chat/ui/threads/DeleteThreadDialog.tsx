import wastebasket from '@iconify-icons/fluent-emoji-flat/wastebasket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { IllustrationTile } from '@/components/Illustration';
import { useDatabaseMutation } from '@/database/hooks';
import type { Thread } from '@/database/schema/chat';

import { deleteThread } from '../../data/thread.mutations';
import { getThreadTitle } from '../thread-title';

type Props = { thread: Thread; onClose: () => void };

export function DeleteThreadDialog({ thread, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending } = useDatabaseMutation((transaction) =>
    deleteThread(transaction, thread.id, new Date())
  );
  return (
    <Dialog
      title={t('chat.threads.deleteTitle')}
      message={t('chat.threads.deleteMessage', { title: getThreadTitle(thread, t) })}
      picture={<IllustrationTile source={wastebasket} size={72} tint="pink" />}
      onClose={onClose}
    >
      <Button
        variant="danger"
        label={t('common.delete')}
        isBusy={isPending}
        onPress={() => mutate(undefined, { onSettled: onClose })}
      />
      <Button variant="secondary" label={t('chat.threads.keep')} onPress={onClose} />
    </Dialog>
  );
}
