import type { xpEvents } from '@/database/schema/progress';
import type { Language } from '@/domain/enums';

export type XpSource = typeof xpEvents.$inferSelect.source;

export const XP_VALUES = {
  question: 5,
  word: 3,
  /** For each correct answer. */
  quizAnswer: 2,
  adventure: 20,
  streak: 5,
  task: 10,
  qotd: 15,
} as const;

export function getIdempotencyKey(source: XpSource, causeId: string): string {
  return `${source}:${causeId}`;
}

/** Identifies a word by its term and not by its row, so that it earns XP once across deletions. */
export function getWordCauseId(language: Language, termKey: string): string {
  return `${language}:${termKey}`;
}
