import type { Message } from '@/database/schema/chat';
import type { BlockReason } from '@/domain/enums';

import { getVisibleAnswer, type Exchange } from './exchange';

/** `retry` holds the retry button of a failed question. */
type RowContent =
  | { kind: 'question' | 'thinking' | 'reported' | 'quotaExceeded' }
  | { kind: 'retry'; isQuotaExceeded: boolean }
  | { kind: 'answer'; answer: Message }
  | { kind: 'blocked'; blockReason: BlockReason };

export type MessageRow = RowContent & { question: Message };

export interface RequestState {
  isBusy: boolean;
  isQuotaSpent: boolean;
}

/** Each exchange is a question row, followed by the rows of its outcome. */
export function buildMessageRows(exchanges: Exchange[], state: RequestState): MessageRow[] {
  return exchanges.flatMap((exchange, index) => {
    const isLatest = index === exchanges.length - 1;
    const contents: RowContent[] = [{ kind: 'question' }, ...getOutcome(exchange, state, isLatest)];
    return contents.map((content) => ({ ...content, question: exchange.question }));
  });
}

function getOutcome(
  exchange: Exchange,
  { isBusy, isQuotaSpent }: RequestState,
  isLatest: boolean
): RowContent[] {
  const { status, blockReason } = exchange.question;
  if (blockReason) {
    return [{ kind: 'blocked', blockReason }];
  }
  if (status === 'answered') {
    const answer = getVisibleAnswer(exchange);
    return [answer ? { kind: 'answer', answer } : { kind: 'reported' }];
  }
  // A question stays `sending` without a request when SQLite could not record its failure.
  if (status === 'sending' && isBusy && isLatest) {
    return [{ kind: 'thinking' }];
  }
  const retryRow: RowContent = { kind: 'retry', isQuotaExceeded: isQuotaSpent };
  return isQuotaSpent && isLatest ? [retryRow, { kind: 'quotaExceeded' }] : [retryRow];
}

export function getRowKey({ question, kind }: MessageRow): string {
  return `${question.id}:${kind}`;
}
