import { getProfile } from '@/modules/profile/data/profile.queries';
import { createTestDatabase } from '@test/utils/test-database';

import { addWord, deleteWord } from './word.mutations';
import { readWordCounts, readWordPage, readWordStatus } from './word.queries';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function saveWord(term, language = 'es') {
  const word = { term, language, meaning: 'Un significado.', sourceMessageId: null };
  return database.transact((transaction) => addWord(transaction, word, new Date()));
}

const readWords = (offset = 0) => database.read((reader) => readWordPage(reader, offset));

async function saveAndDeleteWord(term) {
  await saveWord(term);
  const [word] = await readWords();
  await database.transact((transaction) => deleteWord(transaction, word.id));
}

it('saves one word for forms that differ in case or width', async () => {
  for (const term of ['papa', 'Papa', 'ＰＡＰＡ ']) {
    await saveWord(term);
  }

  expect(await readWords()).toMatchObject([{ term: 'papa' }]);
});

it('saves words that differ in an accent, newest first', async () => {
  await saveWord('papa');
  await saveWord('papá');

  expect(await readWords()).toMatchObject([{ term: 'papá' }, { term: 'papa' }]);
});

it('continues a full page with the older words', async () => {
  for (let index = 0; index < 51; index++) {
    await saveWord(`palabra${index}`);
  }

  const firstPage = await readWords();

  expect(await readWords(firstPage.length)).toMatchObject([{ term: 'palabra0' }]);
});

it('counts a term saved in two languages as two words and one term', async () => {
  await saveWord('animal', 'en');
  await saveWord('animal', 'es');

  expect(await database.read(readWordCounts)).toEqual({ wordCount: 2, distinctTermCount: 1 });
});

it('pays no XP for a deleted word that is added again', async () => {
  await saveAndDeleteWord('papa');

  await saveWord('Papa');

  expect((await database.read(getProfile)).xp).toBe(3);
});

it('tells a deleted word from a new one', async () => {
  await saveAndDeleteWord('papa');

  expect(await database.read((reader) => readWordStatus(reader, 'Papa', 'es'))).toBe('deleted');
  expect(await database.read((reader) => readWordStatus(reader, 'papá', 'es'))).toBe('new');
});
