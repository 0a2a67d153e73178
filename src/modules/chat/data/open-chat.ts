import { useMutation } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';

import type { Reader } from '@/database/database';
import { useDatabase } from '@/database/hooks';
import type { Mode } from '@/domain/enums';
import { openUpgrade } from '@/modules/premium/data/open-upgrade';
import { createSessionStore } from '@/state/session-store';

import { reserveThreadId, updateDraft } from './draft-store';
import { readThreadLimit, readThreads } from './thread.queries';
import { useSender } from './use-sender';
import type { ThreadReference } from '../logic/thread';

export interface OpenChatActions {
  /** Continues the latest writable ask thread, or starts one. */
  openLatestChat: (options?: { isListening: boolean }) => void;
  /** Opens the passcode gate instead when the plan has no free slot. */
  startThread: (mode: Mode, firstMessage?: string) => void;
  openThread: (threadId: string) => void;
}

interface OpenRequest {
  mode: Mode;
  continuesLatest: boolean;
  firstMessage?: string;
  isListening?: boolean;
}

// Not a route parameter, so that no link can turn the microphone on.
const useListeningStore = createSessionStore<{ threadId: string | null }>({ threadId: null });

/** Returns true once, if the thread was opened in order to speak. */
export function consumeListeningRequest(threadId: string): boolean {
  const isRequested = useListeningStore.getState().threadId === threadId;
  useListeningStore.setState({ threadId: null });
  return isRequested;
}

export function navigateToThread(params: { threadId: string; mode?: Mode }): void {
  router.navigate({ pathname: '/chat', params });
}

/** Returns null when a new thread is needed and the plan has no free slot. */
async function selectThread(
  reader: Reader,
  { mode, continuesLatest }: OpenRequest
): Promise<ThreadReference | null> {
  const threads = await readThreads(reader);
  const threadLimit = await readThreadLimit(reader, new Date());
  const latest = threads.slice(0, threadLimit).find((thread) => thread.mode === mode);
  if (continuesLatest && latest) {
    return { threadId: latest.id, mode };
  }
  return threads.length < threadLimit ? { threadId: reserveThreadId(mode), mode } : null;
}

export function useOpenChat(): OpenChatActions {
  const database = useDatabase();
  const navigation = useNavigation();
  const { sendDraft } = useSender();

  const { mutate: openChat } = useMutation({
    async mutationFn(request: OpenRequest) {
      const reference = await database.read((reader) => selectThread(reader, request));
      // The first tap of a double tap has already left this screen.
      if (!navigation.isFocused()) {
        return;
      }
      if (!reference) {
        openUpgrade('threadLimit');
        return;
      }
      if (request.firstMessage !== undefined) {
        updateDraft(reference.threadId, { text: request.firstMessage });
        sendDraft(reference);
      }
      useListeningStore.setState({ threadId: request.isListening ? reference.threadId : null });
      navigateToThread(reference);
    },
  });

  return {
    openLatestChat: (options) =>
      openChat({ mode: 'ask', continuesLatest: true, isListening: options?.isListening }),
    startThread: (mode, firstMessage) => openChat({ mode, continuesLatest: false, firstMessage }),
    openThread: (threadId) => navigateToThread({ threadId }),
  };
}
