import { randomUUID } from 'expo-crypto';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';

import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { ErrorState } from '@/components/StateView';
import { TUTOR_MODES } from '@/domain/enums';

import { ConversationView } from './ConversationView';
import { useConversationQuery } from '../data/conversation.queries';
import type { ThreadReference } from '../logic/thread';

// A link can hold anything, so an invalid value opens a new ask thread.
const paramsSchema = z.object({
  threadId: z.string().min(1).optional().catch(undefined),
  mode: z.enum(['ask', 'adventure', ...TUTOR_MODES]).catch('ask'),
});

export function ChatScreen(): ReactElement {
  const [fallbackThreadId] = useState(() => randomUUID());
  const { threadId = fallbackThreadId, mode } = paramsSchema.parse(useLocalSearchParams());
  return <ThreadLoader key={threadId} threadId={threadId} mode={mode} />;
}

function ThreadLoader({ threadId, mode }: ThreadReference): ReactElement {
  const [openedAt] = useState(() => new Date());
  const [pageCount, setPageCount] = useState(1);
  const query = useConversationQuery(threadId, { openedAt, pageCount });
  const conversation = query.data;

  if (!conversation) {
    return (
      <Screen header={<ScreenHeader />}>
        {query.isError ? <ErrorState onRetry={() => void query.refetch()} /> : <Skeleton />}
      </Screen>
    );
  }
  if (conversation.thread?.deletedAt) {
    return <Redirect href="/chats" />;
  }
  const canLoadOlder = conversation.hasOlderExchanges && !query.isPlaceholderData;
  return (
    <ConversationView
      threadId={threadId}
      mode={conversation.thread?.mode ?? mode}
      conversation={conversation}
      onLoadOlder={canLoadOlder ? () => setPageCount(pageCount + 1) : undefined}
    />
  );
}
