import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { requireData, useApi } from '@/api/client';
import type { Transaction } from '@/database/database';
import { useDatabase, useDatabaseMutation } from '@/database/hooks';
import { wordLookups, type WordLookup } from '@/database/schema/words';
import { normalizeText } from '@/domain/text';
import { findProfile, useProfile } from '@/modules/profile/data/profile.queries';
import { checkKeywords } from '@/modules/safety/logic/keyword-filter';
import { useServices } from '@/services/services';

import { findWord } from './word.queries';
import { truncateContext } from '../logic/lookup-rules';
import type { SelectedWord } from '../logic/word-selection';

export type Definition = Pick<WordLookup, 'meaning' | 'blockReason'>;

export class OfflineError extends Error {
  constructor() {
    super('POST /define needs a network connection');
  }
}

export async function recordLookup(
  transaction: Transaction,
  lookup: Pick<WordLookup, 'term' | 'language'> & Definition,
  now: Date
): Promise<void> {
  const searchText = normalizeText(`${lookup.term} ${lookup.meaning}`);
  await transaction
    .insert(wordLookups)
    .values({ ...lookup, id: randomUUID(), searchText, createdAt: now });
}

/**
 * Returns a tricky word's meaning at once. For any other word it runs the keyword filter, then
 * `POST /define`, and records the outcome for the parent.
 */
export function useDefinition({
  term,
  language,
  sentence,
  meaning: trickyWordMeaning,
}: SelectedWord): UseQueryResult<Definition> {
  const api = useApi();
  const database = useDatabase();
  const { network } = useServices();
  const { id: profileId, installId, ageBracket } = useProfile();

  // A separate mutation, so that a slow or failed write never withholds a support reply.
  const { mutate: saveLookup } = useDatabaseMutation(
    async (transaction, definition: Definition) => {
      // Reset all can happen while the request is in flight.
      if ((await findProfile(transaction))?.id === profileId) {
        await recordLookup(transaction, { term, language, ...definition }, new Date());
      }
    }
  );

  async function getDefinition(): Promise<Definition> {
    const keywordResult = checkKeywords(term);
    if (keywordResult.verdict !== 'allow') {
      return { meaning: '', blockReason: keywordResult.reason };
    }
    const savedWord = await database.read((reader) => findWord(reader, term, language));
    // In a sentence the word can have another sense than the saved one.
    if (savedWord && (sentence === '' || !network.isConnected())) {
      return { meaning: savedWord.meaning, blockReason: null };
    }
    if (!network.isConnected()) {
      throw new OfflineError();
    }
    const context = truncateContext(sentence);
    const body = { word: term, context, language, installId, ageBracket };
    const { meaning, blockReason = null } = requireData(await api.POST('/define', { body }));
    return { meaning, blockReason };
  }

  async function lookUpWord(): Promise<Definition> {
    const definition = await getDefinition();
    saveLookup(definition);
    return definition;
  }

  return useQuery({
    queryKey: ['definition', term, language, sentence],
    queryFn: lookUpWord,
    initialData:
      trickyWordMeaning === undefined
        ? undefined
        : { meaning: trickyWordMeaning, blockReason: null },
    gcTime: 0,
  });
}
