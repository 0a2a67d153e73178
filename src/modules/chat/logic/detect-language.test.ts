import { detectLanguage } from './detect-language';
import starterQuestions from './starter-questions.json';

it.each([
  ['what is gravity', 'en'],
  ['WHAT IS GRAVITY', 'en'],
  ['ｗｈａｔ ｉｓ ｇｒａｖｉｔｙ', 'en'],
  ['tell me more', 'en'],
  ['sharks eat people', 'en'],
  ['What is a piñata?', 'en'],
  ['What does 你好 mean?', 'en'],
  ['por que el cielo es azul', 'es'],
  ['¿Dinosaurios?', 'es'],
  ['cuanto es 2+2', 'es'],
  ['sí', 'es'],
  ['恐龙', 'zh'],
  ['gravity是什么意思', 'zh'],
  ['the是什么意思', 'zh'],
])('detects %j as %s', (text, expectedLanguage) => {
  expect(detectLanguage(text)).toBe(expectedLanguage);
});

it.each(['', '7', '3/4', 'ok', 'no', '🐧', 'pizza', 'Deep Ocean'])(
  'detects nothing in %j',
  (text) => {
    expect(detectLanguage(text)).toBeNull();
  }
);

it('detects the language of every starter question', () => {
  const entries = Object.values(starterQuestions)
    .flat()
    .flatMap(({ text }) => Object.entries(text));

  expect(entries.filter(([language, text]) => detectLanguage(text) !== language)).toEqual([]);
});
