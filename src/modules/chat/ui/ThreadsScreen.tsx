import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateView } from '@/components/StateView';
import type { Thread } from '@/database/schema/chat';
import { useIsPremium } from '@/modules/premium/data/entitlement.queries';
import { getThreadLimit } from '@/modules/premium/logic/plan-limits';

import { DeleteThreadDialog } from './threads/DeleteThreadDialog';
import { ThreadRow } from './threads/ThreadRow';
import { ThreadSlots } from './threads/ThreadSlots';
import { useOpenChat } from '../data/open-chat';
import { useThreadSummariesQuery, type ThreadSummary } from '../data/thread.queries';

export function ThreadsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useThreadSummariesQuery();
  const threadLimit = getThreadLimit(useIsPremium());
  const { startThread, openThread } = useOpenChat();
  const [threadToDelete, setThreadToDelete] = useState<Thread | null>(null);

  const newChatButton = (
    <Button icon={Plus} label={t('chat.newChat')} onPress={() => startThread('ask')} />
  );

  function renderThreads(summaries: ThreadSummary[]): ReactElement {
    if (summaries.length === 0) {
      return (
        <StateView title={t('chat.threads.emptyTitle')} message={t('chat.threads.emptyMessage')}>
          {newChatButton}
        </StateView>
      );
    }
    return (
      <>
        <ThreadSlots usedCount={summaries.length} threadLimit={threadLimit} />
        {summaries.map((summary, index) => (
          <ThreadRow
            key={summary.thread.id}
            summary={summary}
            isReadOnly={index >= threadLimit}
            onOpen={() => openThread(summary.thread.id)}
            onDelete={() => setThreadToDelete(summary.thread)}
          />
        ))}
      </>
    );
  }

  return (
    <Screen
      isTab
      header={<ScreenHeader leading="none" title={t('common.tabs.chats')} />}
      footer={query.data?.length ? newChatButton : null}
    >
      <QueryView query={query}>{renderThreads}</QueryView>
      {threadToDelete && (
        <DeleteThreadDialog thread={threadToDelete} onClose={() => setThreadToDelete(null)} />
      )}
    </Screen>
  );
}
