import type { ReactElement } from 'react';

import { BlockedReply } from '@/modules/safety/ui/BlockedReply';

import { AnswerBubble } from './AnswerBubble';
import { AssistantBubble } from './AssistantBubble';
import { QuestionBubble } from './QuestionBubble';
import { QuotaExceededCard } from './QuotaExceededCard';
import { ReportedBubble } from './ReportedBubble';
import { RetryRow } from './RetryRow';
import { ThinkingBubble } from './ThinkingBubble';
import type { MessageRow } from '../../logic/message-rows';
import { useChat } from '../chat-context';

export function MessageRowView({ row }: { row: MessageRow }): ReactElement {
  const { openOverlay } = useChat();
  const { question } = row;
  switch (row.kind) {
    case 'question':
      return <QuestionBubble question={question} />;
    case 'thinking':
      return <ThinkingBubble />;
    case 'answer':
      return <AnswerBubble question={question} answer={row.answer} />;
    case 'reported':
      return <ReportedBubble language={question.language} />;
    case 'retry':
      return <RetryRow question={question} isQuotaExceeded={row.isQuotaExceeded} />;
    case 'quotaExceeded':
      return <QuotaExceededCard language={question.language} />;
    case 'blocked':
      return (
        <AssistantBubble isCaring>
          <BlockedReply
            blockReason={row.blockReason}
            language={question.language}
            onOpenSupport={() => openOverlay({ kind: 'support', language: question.language })}
          />
        </AssistantBubble>
      );
  }
}
