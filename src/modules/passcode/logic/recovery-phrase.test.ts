import { validateMnemonic } from '@scure/bip39';
import { wordlist as englishWords } from '@scure/bip39/wordlists/english.js';
import { wordlist as chineseWords } from '@scure/bip39/wordlists/simplified-chinese.js';
import { wordlist as spanishWords } from '@scure/bip39/wordlists/spanish.js';
import * as fc from 'fast-check';

import { SAMPLE_RECOVERY_PHRASE } from '@dev/profiles';

import {
  createPhraseEntropy,
  createRecoveryPhrase,
  diagnosePhrase,
  isSameWord,
  parsePhraseWords,
} from './recovery-phrase';

const WORDLISTS = { en: englishWords, es: spanishWords, zh: chineseWords };
const entropyArbitrary = fc.uint8Array({ minLength: 16, maxLength: 16 });
const toFullWidth = (text) =>
  text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));

const INPUT_FORMATS = {
  'upper case': (words) => words.join(' ').toUpperCase(),
  'no accents': (words) => words.join(' ').normalize('NFD').replace(/\p{M}/gu, ''),
  'extra whitespace': (words) => `\n ${words.join(' \t\u3000')} \n`,
  commas: (words) => `${words.join(',')}.`,
  'Chinese punctuation': (words) => `${words.join('、')}。`,
  numbering: (words) => words.map((word, index) => `${index + 1}) ${word}`).join('\n'),
  'unspaced numbering': (words) => words.map((word, index) => `${index + 1}${word}`).join(''),
  ordinals: (words) => words.map((word, index) => `${index + 1}.º ${word}`).join(' '),
  'full-width forms': (words) => toFullWidth(words.join(',')),
};

it('matches the published BIP-39 vector', () => {
  const phrase = createRecoveryPhrase(new Uint8Array(16).fill(0x7f), 'en');

  expect(phrase.join(' ')).toBe(SAMPLE_RECOVERY_PHRASE);
});

it('draws again when the phrase would hold an unsuitable word', () => {
  const unsuitableEntropy = new Uint8Array(16);
  new DataView(unsuitableEntropy.buffer).setUint16(0, WORDLISTS.es.indexOf('sexo') << 5);
  const suitableEntropy = new Uint8Array(16);
  const draws = [unsuitableEntropy, suitableEntropy];

  expect(createPhraseEntropy(() => draws.shift())).toBe(suitableEntropy);
});

describe.each(['en', 'es', 'zh'])('in %s', (language) => {
  it('creates a valid 12-word mnemonic', () => {
    const phrase = createRecoveryPhrase(new Uint8Array(16).fill(42), language);

    expect(phrase).toHaveLength(12);
    expect(validateMnemonic(phrase.join(' '), WORDLISTS[language])).toBe(true);
  });

  it('keeps all 2048 words distinct after normalisation', () => {
    expect(new Set(parsePhraseWords(WORDLISTS[language].join(' '))).size).toBe(2048);
  });

  it.each(Object.keys(INPUT_FORMATS))('parses the same words with %s', (format) => {
    fc.assert(
      fc.property(entropyArbitrary, (entropy) => {
        const words = createRecoveryPhrase(entropy, language);
        expect(parsePhraseWords(INPUT_FORMATS[format](words))).toEqual(
          parsePhraseWords(words.join(' '))
        );
      }),
      { seed: 1, numRuns: 30 }
    );
  });
});

it('splits unspaced Chinese into characters', () => {
  expect(parsePhraseWords('的一是')).toEqual(['的', '一', '是']);
});

it.each([
  [' 3. ÁBACO, ', 'ábaco', true],
  ['nino', 'niño', true],
  ['abacos', 'ábaco', false],
  ['', 'ábaco', false],
])('compares the input %j with the word %j', (input, word, expected) => {
  expect(isSameWord(input, word)).toBe(expected);
});

it.each([
  ['legal winner', { type: 'wordCount', wordCount: 2 }],
  [SAMPLE_RECOVERY_PHRASE.replace('wave', 'wavve'), { type: 'unknownWord', position: 5 }],
  [SAMPLE_RECOVERY_PHRASE.replace('wave', 'zoo'), { type: 'mismatch' }],
])('diagnoses %j', (text, expected) => {
  expect(diagnosePhrase(parsePhraseWords(text))).toEqual(expected);
});
