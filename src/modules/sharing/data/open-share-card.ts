import { router } from 'expo-router';

import type { Language } from '@/domain/enums';
import { createSessionStore } from '@/state/session-store';

export interface ShareContent {
  kind: 'answer' | 'word';
  /** The question, or the word. */
  title: string;
  /** The whole answer, or the word's meaning. */
  body: string;
  language: Language;
}

// Kept out of the URL, so that a deep link cannot put its own text on a branded card.
const useShareStore = createSessionStore<{ content: ShareContent | null }>({ content: null });

export function openShareCard(content: ShareContent): void {
  useShareStore.setState({ content });
  router.navigate('/share');
}

/** Returns null until `openShareCard` has been called. */
export function useShareContent(): ShareContent | null {
  return useShareStore((state) => state.content);
}
