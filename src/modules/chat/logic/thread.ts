import type { Mode } from '@/domain/enums';

/** Names a thread, whose row exists only after its first message. */
export interface ThreadReference {
  threadId: string;
  mode: Mode;
}

export class ThreadLimitError extends Error {
  constructor(threadId: string, threadLimit: number) {
    super(`threadId ${threadId} is not writable with threadLimit ${threadLimit}`);
  }
}

/**
 * `threadIds` is ordered by last use. A thread without a row needs a free slot, and an existing
 * one must be among the first `threadLimit`.
 */
export function isThreadWritable(
  threadId: string,
  threadIds: string[],
  threadLimit: number
): boolean {
  const index = threadIds.indexOf(threadId);
  return (index === -1 ? threadIds.length : index) < threadLimit;
}

/** Keeps a thread's messages in order when the device's clock is set back. */
export function getNextTimestamp(previous: Date | undefined, now: Date): Date {
  return previous && previous >= now ? new Date(previous.getTime() + 1) : now;
}
