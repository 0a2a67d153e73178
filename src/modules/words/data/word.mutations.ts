import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import type { Transaction } from '@/database/database';
import { useDatabase } from '@/database/hooks';
import { words, type Word } from '@/database/schema/words';
import { recordActivity } from '@/modules/progress/data/record-activity';
import { insertReport, type ReportTarget } from '@/modules/reports/data/report.mutations';

import { findWord } from './word.queries';
import { cleanTerm, getTermKey } from '../logic/term-key';

export type NewWord = Pick<Word, 'term' | 'language' | 'meaning' | 'sourceMessageId'>;

/** Saves the word with its rewards. Does nothing when the word is already saved. */
export async function addWord(transaction: Transaction, word: NewWord, now: Date): Promise<void> {
  const termKey = getTermKey(word.term);
  const insertedRows = await transaction
    .insert(words)
    .values({ ...word, id: randomUUID(), term: cleanTerm(word.term), termKey, addedAt: now })
    .onConflictDoNothing()
    .returning({ id: words.id });
  if (insertedRows.length > 0) {
    await recordActivity(transaction, { type: 'wordAdded', language: word.language, termKey }, now);
  }
}

export async function deleteWord(transaction: Transaction, wordId: string): Promise<void> {
  await transaction.delete(words).where(eq(words.id, wordId));
}

export function useAddWord(): UseMutationResult<void, Error, NewWord> {
  const database = useDatabase();
  return useMutation({
    mutationFn: (word) =>
      database.transact((transaction) => addWord(transaction, word, new Date())),
    meta: { showsOwnError: true },
  });
}

/** A report also deletes the word if it is saved with `meaning`, since a quiz would show that. */
export function getMeaningReportTarget({
  term,
  language,
  meaning,
}: Pick<Word, 'term' | 'language' | 'meaning'>): ReportTarget {
  return {
    mode: 'lookup',
    language,
    async saveReport(transaction, reportReason) {
      const report = { origin: 'lookup', text: term, answer: meaning, language } as const;
      await insertReport(transaction, { ...report, reportReason }, new Date());
      const savedWord = await findWord(transaction, term, language);
      if (savedWord?.meaning === meaning) {
        await deleteWord(transaction, savedWord.id);
      }
    },
  };
}
