import type { Message } from '@/database/schema/chat';
import type { Language } from '@/domain/enums';
import type { WordSelection } from '@/modules/words/logic/word-selection';
import { createRequiredContext } from '@/state/required-context';

import type { ThreadReference } from '../logic/thread';

export type ChatOverlay =
  | { kind: 'support'; language: Language }
  | { kind: 'meaning'; selection: WordSelection; answerId: string }
  | { kind: 'report'; question: Message }
  | { kind: 'photoLocked' };

export interface ChatContextValue {
  reference: ThreadReference;
  /** Empty until the first answer. */
  threadTitle: string;
  /** False while offline, while a request is in flight and in a read-only thread. */
  canSend: boolean;
  openOverlay: (overlay: ChatOverlay) => void;
}

export const [ChatContext, useChat] = createRequiredContext<ChatContextValue>('ChatContext');
