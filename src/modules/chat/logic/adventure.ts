import type { Thread } from '@/database/schema/chat';

export const ADVENTURE_STEP_COUNT = 5;

/** False after the last step: a later message is an ordinary question about the story. */
export function isAdventureInProgress(thread: Pick<Thread, 'mode' | 'adventureStep'>): boolean {
  return thread.mode === 'adventure' && thread.adventureStep < ADVENTURE_STEP_COUNT;
}
