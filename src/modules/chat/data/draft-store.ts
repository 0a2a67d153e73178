import { randomUUID } from 'expo-crypto';

import type { Mode } from '@/domain/enums';
import { createSessionStore } from '@/state/session-store';

import type { Draft } from '../logic/question';

const EMPTY_DRAFT: Draft = { text: '', photoBase64: null };

/** By threadId, so that leaving the screen keeps what was typed. */
const useDraftStore = createSessionStore<Record<string, Draft>>({});

/** By mode: the id that the next new thread takes. */
const useReservedIdStore = createSessionStore<Partial<Record<Mode, string>>>({});

export function getDraft(threadId: string): Draft {
  return useDraftStore.getState()[threadId] ?? EMPTY_DRAFT;
}

export function useDraft(threadId: string): Draft {
  return useDraftStore((state) => state[threadId] ?? EMPTY_DRAFT);
}

export function updateDraft(threadId: string, changes: Partial<Draft>): void {
  useDraftStore.setState({ [threadId]: { ...getDraft(threadId), ...changes } });
}

export function clearDraft(threadId: string): void {
  updateDraft(threadId, EMPTY_DRAFT);
}

/**
 * Returns the same id until `releaseThreadId`, so that a double tap opens one thread and the draft
 * of a thread without messages can be found again.
 */
export function reserveThreadId(mode: Mode): string {
  const threadId = useReservedIdStore.getState()[mode] ?? randomUUID();
  useReservedIdStore.setState({ [mode]: threadId });
  return threadId;
}

export function releaseThreadId(mode: Mode, threadId: string): void {
  if (useReservedIdStore.getState()[mode] === threadId) {
    useReservedIdStore.setState({ [mode]: undefined });
  }
}
