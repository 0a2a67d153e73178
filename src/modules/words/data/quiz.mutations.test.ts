import { quizResults } from '@/database/schema/words';
import { getProfile } from '@/modules/profile/data/profile.queries';
import { saveWords } from '@test/factories/words';
import { createTestDatabase } from '@test/utils/test-database';

import { finishQuiz } from './quiz.mutations';
import { readQuizWords } from './quiz.queries';

let database;
let words;

beforeEach(async () => {
  database = await createTestDatabase();
  await saveWords(database, 4);
  words = await database.read(readQuizWords);
});

const createHit = (word) => ({ word, chosenWordId: word.id });
const createMiss = (word) => ({ word, chosenWordId: 'another-word' });

function saveQuiz(quizId, answers) {
  return database.transact((transaction) => finishQuiz(transaction, quizId, answers, new Date()));
}

async function readMissedTerms() {
  const savedWords = await database.read(readQuizWords);
  return savedWords.filter(({ lastMissedAt }) => lastMissedAt).map(({ term }) => term);
}

it('saves and pays a quiz once', async () => {
  const { xp } = await database.read(getProfile);

  await saveQuiz('quiz-1', words.map(createHit));
  await saveQuiz('quiz-1', words.map(createHit));

  expect(await database.read((reader) => reader.$count(quizResults))).toBe(1);
  expect((await database.read(getProfile)).xp).toBe(xp + 8);
});

it('marks a word as missed even if its repeat was right', async () => {
  await saveQuiz('quiz-1', [createMiss(words[0]), createHit(words[1]), createHit(words[0])]);

  expect(await readMissedTerms()).toEqual([words[0].term]);
});

it('clears the miss of a word that is right in a later quiz', async () => {
  await saveQuiz('quiz-1', [createMiss(words[0]), createMiss(words[1])]);

  await saveQuiz('quiz-2', [createHit(words[0])]);

  expect(await readMissedTerms()).toEqual([words[1].term]);
});
