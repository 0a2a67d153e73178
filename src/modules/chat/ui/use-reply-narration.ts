import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

import type { Language } from '@/domain/enums';
import { i18n } from '@/i18n/i18n';
import { useProfile } from '@/modules/profile/data/profile.queries';
import { getRedirectText } from '@/modules/safety/logic/redirect-text';
import { useIsConnected } from '@/services/network/use-is-connected';
import { useReadAloud } from '@/services/speech/read-aloud';
import { useIsOverlayOpen } from '@/state/overlays';

import { setNewReply, useNewReplyQuestionId } from '../data/request-store';
import type { MessageRow } from '../logic/message-rows';

export function getQuotaExceededText(language: Language): string {
  const t = i18n.getFixedT(language);
  return `${t('chat.quota.title')} ${t('chat.quota.message')}`;
}

/** Returns null for a row that is not the outcome of a request. */
function getNarration(row: MessageRow, isConnected: boolean): string | null {
  const { language } = row.question;
  switch (row.kind) {
    case 'answer':
      return row.answer.text;
    case 'blocked':
      return getRedirectText(row.blockReason, language);
    case 'quotaExceeded':
      return getQuotaExceededText(language);
    case 'retry':
      return i18n.getFixedT(language)(
        isConnected ? 'chat.question.failedSpoken' : 'chat.question.offlineSpoken'
      );
    default:
      return null;
  }
}

/**
 * Reads a new reply aloud once it is on screen. With automatic read-aloud off it is announced to
 * screen readers instead, so that two voices never speak at once.
 */
export function useReplyNarration(threadId: string, lastRow: MessageRow | undefined): void {
  const { autoReadAloud } = useProfile();
  const { speak } = useReadAloud();
  const isConnected = useIsConnected();
  const isFocused = useIsFocused();
  const isOverlayOpen = useIsOverlayOpen();
  const isVisible = isFocused && !isOverlayOpen;
  const newReplyQuestionId = useNewReplyQuestionId(threadId);

  useEffect(() => {
    const narration = lastRow && getNarration(lastRow, isConnected);
    if (!isVisible || !narration || lastRow.question.id !== newReplyQuestionId) {
      return;
    }
    setNewReply(threadId, undefined);
    if (autoReadAloud && AppState.currentState !== 'background') {
      void speak(narration, lastRow.question.language);
    } else {
      AccessibilityInfo.announceForAccessibility(narration);
    }
  }, [autoReadAloud, isConnected, isVisible, lastRow, newReplyQuestionId, speak, threadId]);
}
