import { createSessionStore } from '@/state/session-store';

import type { Reply } from './ask-request';

const useBusyThreadStore = createSessionStore<Record<string, boolean>>({});

/** By threadId: the question whose outcome the chat screen has not yet read out. */
const useNewReplyStore = createSessionStore<Record<string, string | undefined>>({});

/** By questionId: replies that the server charged for and SQLite failed to save. */
const useUnsavedReplyStore = createSessionStore<Record<string, Reply | undefined>>({});

/** Runs `task` unless the thread has a request in flight. */
export async function runExclusively(threadId: string, task: () => Promise<void>): Promise<void> {
  if (useBusyThreadStore.getState()[threadId]) {
    return;
  }
  useBusyThreadStore.setState({ [threadId]: true });
  try {
    await task();
  } finally {
    useBusyThreadStore.setState({ [threadId]: false });
  }
}

export function useIsThreadBusy(threadId: string): boolean {
  return useBusyThreadStore((state) => state[threadId] ?? false);
}

export function setNewReply(threadId: string, questionId: string | undefined): void {
  useNewReplyStore.setState({ [threadId]: questionId });
}

export function useNewReplyQuestionId(threadId: string): string | undefined {
  return useNewReplyStore((state) => state[threadId]);
}

export function getUnsavedReply(questionId: string): Reply | undefined {
  return useUnsavedReplyStore.getState()[questionId];
}

export function setUnsavedReply(questionId: string, reply: Reply | undefined): void {
  useUnsavedReplyStore.setState({ [questionId]: reply });
}
