import { addWord } from '@/modules/words/data/word.mutations';

export const MEANINGS = {
  blubber: 'Fat that keeps sea animals warm.',
  orbit: 'The path one thing takes around another in space.',
  fossil: 'The remains of a living thing, turned to stone.',
  nectar: 'The sweet juice of a flower.',
  magma: 'Melted rock under the ground.',
  glacier: 'A slow river of ice.',
};

/** Saves the first `wordCount` words of `MEANINGS` as a child does, with their rewards. */
export function saveWords(database, wordCount) {
  return database.transact(async (transaction) => {
    for (const [term, meaning] of Object.entries(MEANINGS).slice(0, wordCount)) {
      const word = { term, meaning, language: 'en', sourceMessageId: null };
      await addWord(transaction, word, new Date());
    }
  });
}
