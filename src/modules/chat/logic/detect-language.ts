import { detectAll } from 'tinyld/light';

import type { Language } from '@/domain/enums';
import { normalizeText } from '@/domain/text';

const createWordSet = (words: string): Set<string> => new Set(words.split(/\s+/));

// Frequent words that occur in only one of the two languages, as `normalizeText` writes them.
const ENGLISH_CUES = createWordSet(`what whats why how who where when which is are was were do does
  did can the of and to in it i my you your tell help about more yes hello thanks please lets`);
const SPANISH_CUES = createWordSet(`que porque por como cual cuales cuando cuanto cuantos cuantas
  donde quien es el la los las un una de del en y se mi yo hay dime ayudame mas si hola gracias`);

// Below these values tinyld labels English phrases such as "Deep Ocean" as Spanish.
const MIN_STATISTICAL_WORD_COUNT = 3;
const MIN_STATISTICAL_ACCURACY = 0.15;

/** Returns null for text without a detectable language, such as "7" or "ok". */
export function detectLanguage(text: string): Language | null {
  const normalizedText = normalizeText(text);
  const latinWords = normalizedText.replace(/['’]/g, '').match(/[a-z]+/g) ?? [];
  const hanCount = normalizedText.match(/[\u3400-\u9fff]/g)?.length ?? 0;
  const englishCueCount = latinWords.filter((word) => ENGLISH_CUES.has(word)).length;
  const spanishCueCount =
    latinWords.filter((word) => SPANISH_CUES.has(word)).length + Number(/[¿¡]/.test(text));

  // "What does 你好 mean?" is an English question, and "gravity是什么意思" a Chinese one.
  const isLatinSentence = englishCueCount + spanishCueCount > 0 && latinWords.length >= hanCount;
  if (hanCount > 0 && !isLatinSentence) {
    return 'zh';
  }
  if (englishCueCount !== spanishCueCount) {
    return englishCueCount > spanishCueCount ? 'en' : 'es';
  }
  return latinWords.length >= MIN_STATISTICAL_WORD_COUNT ? detectByNgrams(text) : null;
}

function detectByNgrams(text: string): Language | null {
  const [bestMatch] = detectAll(text.normalize('NFKC'), { only: ['en', 'es'] });
  if (!bestMatch || bestMatch.accuracy < MIN_STATISTICAL_ACCURACY) {
    return null;
  }
  return bestMatch.lang === 'es' ? 'es' : 'en';
}
