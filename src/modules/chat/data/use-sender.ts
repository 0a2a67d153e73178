import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api/client';
import { useDatabase } from '@/database/hooks';
import type { Language } from '@/domain/enums';
import { useAppLanguage } from '@/i18n/i18n';
import { openUpgrade } from '@/modules/premium/data/open-upgrade';
import { useServices } from '@/services/services';
import { showToast } from '@/state/toast';

import { clearDraft, getDraft, releaseThreadId } from './draft-store';
import { runExclusively } from './request-store';
import { retryQuestion, sendQuestion } from './send-question';
import { isDraftSendable, type Draft } from '../logic/question';
import { ThreadLimitError, type ThreadReference } from '../logic/thread';

/** Each call is ignored while its thread has a request in flight, and outlives the screen. */
export interface Sender {
  /** Leaves the draft in the composer while offline, when it is too long, or if the save fails. */
  sendDraft: (reference: ThreadReference, language?: Language) => void;
  /** Leaves the draft as it is. */
  sendText: (reference: ThreadReference, text: string, language: Language) => void;
  retry: (reference: ThreadReference, questionId: string) => void;
}

export function useSender(): Sender {
  const { t } = useTranslation();
  const api = useApi();
  const database = useDatabase();
  const { images, network } = useServices();
  const appLanguage = useAppLanguage();

  const { mutate } = useMutation({
    mutationFn: ({ threadId, task }: { threadId: string; task: () => Promise<void> }) =>
      runExclusively(threadId, task),
    meta: { showsOwnError: true },
    onError: (error) =>
      error instanceof ThreadLimitError
        ? openUpgrade('threadLimit')
        : showToast(t('common.saveFailed')),
  });

  return useMemo(() => {
    const dependencies = { api, database, images };

    function send(
      { threadId, mode }: ThreadReference,
      draft: Draft,
      language: Language | undefined,
      onSaved?: () => void
    ): void {
      if (!network.isConnected() || !isDraftSendable(draft)) {
        return;
      }

      function handleSaved(): void {
        releaseThreadId(mode, threadId);
        onSaved?.();
      }

      const submission = { threadId, mode, ...draft, language, appLanguage };
      mutate({ threadId, task: () => sendQuestion(dependencies, submission, handleSaved) });
    }

    return {
      // The draft is cleared even if it has changed: iOS autocorrects it as the keyboard closes.
      sendDraft: (reference, language) =>
        send(reference, getDraft(reference.threadId), language, () =>
          clearDraft(reference.threadId)
        ),
      sendText: (reference, text, language) =>
        send(reference, { text, photoBase64: null }, language),
      retry: (reference, questionId) =>
        mutate({
          threadId: reference.threadId,
          task: () => retryQuestion(dependencies, reference, questionId),
        }),
    };
  }, [api, appLanguage, database, images, mutate, network]);
}
