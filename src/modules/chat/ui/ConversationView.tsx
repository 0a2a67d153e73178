import { useMemo, useState, type ReactElement } from 'react';

import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { useAppLanguage } from '@/i18n/i18n';
import { useIsPremium } from '@/modules/premium/data/entitlement.queries';
import { getThreadLimit } from '@/modules/premium/logic/plan-limits';
import { useIsConnected } from '@/services/network/use-is-connected';

import { AdventureTracker } from './AdventureTracker';
import { ChatHeader } from './ChatHeader';
import { ChatOverlays } from './ChatOverlays';
import { EmptyChat } from './EmptyChat';
import { ChatContext, type ChatOverlay } from './chat-context';
import { Composer, type PlaceholderName } from './composer/Composer';
import { ReadOnlyNotice } from './composer/ReadOnlyNotice';
import { FollowUps } from './messages/FollowUps';
import { MessageList } from './messages/MessageList';
import { useReplyNarration } from './use-reply-narration';
import type { Conversation } from '../data/conversation.queries';
import { useRemainingMessages } from '../data/quota.queries';
import { useIsThreadBusy } from '../data/request-store';
import { isAdventureInProgress } from '../logic/adventure';
import { buildMessageRows } from '../logic/message-rows';
import { isThreadWritable, type ThreadReference } from '../logic/thread';

type Props = ThreadReference & { conversation: Conversation; onLoadOlder?: () => void };

function getPlaceholderName({ thread, answerCount }: Conversation): PlaceholderName {
  if (thread && isAdventureInProgress(thread)) {
    return 'idea';
  }
  const isLesson = thread?.mode !== 'ask' && thread?.mode !== 'adventure' && answerCount > 0;
  return isLesson ? 'attempt' : 'question';
}

export function ConversationView({
  threadId,
  mode,
  conversation,
  onLoadOlder,
}: Props): ReactElement {
  const { thread, threadIds, exchanges } = conversation;
  const appLanguage = useAppLanguage();
  const remaining = useRemainingMessages();
  const isBusy = useIsThreadBusy(threadId);
  const isConnected = useIsConnected();
  const threadLimit = getThreadLimit(useIsPremium());
  const [overlay, setOverlay] = useState<ChatOverlay | null>(null);

  const isReadOnly = thread !== null && !isThreadWritable(threadId, threadIds, threadLimit);
  const canSend = isConnected && !isBusy && !isReadOnly;
  const isQuotaSpent = remaining === 0;
  const threadTitle = thread?.title ?? '';
  const context = useMemo(
    () => ({ reference: { threadId, mode }, threadTitle, canSend, openOverlay: setOverlay }),
    [threadId, mode, threadTitle, canSend, setOverlay]
  );
  const rows = useMemo(
    () => buildMessageRows(exchanges, { isBusy, isQuotaSpent }),
    [exchanges, isBusy, isQuotaSpent]
  );
  useReplyNarration(threadId, rows.at(-1));

  return (
    <ChatContext value={context}>
      <Screen hasOwnScrolling header={<ChatHeader thread={thread} remaining={remaining} />}>
        <OfflineBanner />
        {mode === 'adventure' && (
          <AdventureTracker answeredStepCount={thread?.adventureStep ?? 0} />
        )}
        {rows.length === 0 ? (
          <EmptyChat />
        ) : (
          <MessageList
            rows={rows}
            followUps={isReadOnly ? null : <FollowUps conversation={conversation} />}
            onLoadOlder={onLoadOlder}
          />
        )}
        {isReadOnly ? (
          <ReadOnlyNotice />
        ) : (
          <Composer
            placeholderName={getPlaceholderName(conversation)}
            threadLanguage={exchanges.at(-1)?.question.language ?? appLanguage}
          />
        )}
      </Screen>
      {overlay && <ChatOverlays overlay={overlay} onClose={() => setOverlay(null)} />}
    </ChatContext>
  );
}
