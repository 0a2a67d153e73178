import type { Language } from '@/domain/enums';

/** In characters: about five lines of the card. */
const TARGET_LENGTHS: Record<Language, number> = { en: 160, es: 170, zh: 70 };

const TITLES = 'Mr|Mrs|Ms|Dr|Dra|St|Mt|Sr|Sra|Srta|EE';
// A period after a title or an initial, or any mark before a lowercase letter, ends no sentence.
const LATIN_SENTENCE_END = `(?:(?<!\\b(?:${TITLES}|[A-Z]))\\.|[!?…])[”’"»)]*(?=$| \\P{Ll})`;
const CHINESE_SENTENCE_END = '[。！？]+[”’」）]*';
const SENTENCE_END = new RegExp(`${LATIN_SENTENCE_END}|${CHINESE_SENTENCE_END}`, 'gu');

/**
 * Returns the leading sentences of `text` that fit on a card. A first sentence may run to twice
 * the target length; only a longer one is cut, with an ellipsis.
 */
export function getExcerpt(text: string, language: Language): string {
  const targetLength = TARGET_LENGTHS[language];
  const flatText = joinLines(text, language);
  const endIndexes = Array.from(
    flatText.matchAll(SENTENCE_END),
    (end) => end.index + end[0].length
  );
  endIndexes.push(flatText.length);

  const endIndex = endIndexes.findLast((index) => index <= targetLength) ?? Math.min(...endIndexes);
  return endIndex <= 2 * targetLength
    ? flatText.slice(0, endIndex)
    : `${truncateAtWord(flatText, targetLength)}…`;
}

function joinLines(text: string, language: Language): string {
  return text
    .replace(/\n+/g, language === 'zh' ? '' : ' ')
    .replace(/\s+/g, ' ')
    .trim();
}

function truncateAtWord(text: string, length: number): string {
  return Array.from(text)
    .slice(0, length)
    .join('')
    .replace(/ \S{0,20}$/u, '');
}
