import type { Language } from '@/domain/enums';
import { findSentences } from '@/domain/segmentation';

/** In characters: about five lines of the card. */
const TARGET_LENGTHS: Record<Language, number> = { en: 160, es: 170, zh: 70 };

/**
 * Returns the leading sentences of `text` that fit on a card. A first sentence may run to twice
 * the target length; only a longer one is cut, with an ellipsis.
 */
export function getExcerpt(text: string, language: Language): string {
  const targetLength = TARGET_LENGTHS[language];
  const flatText = joinLines(text, language);
  const endIndexes = findSentences(flatText).map(({ end }) => end);
  const endIndex = endIndexes.findLast((index) => index <= targetLength) ?? endIndexes[0] ?? 0;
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
