import type { Language } from '@/domain/enums';
import { containsHan } from '@/domain/segmentation';
import { countCharacters } from '@/domain/text';

/** The limits of `POST /define`, in code points. */
export const MAX_TERM_LENGTH = 40;
const MAX_CONTEXT_LENGTH = 500;

export function isTermTooLong(term: string): boolean {
  return countCharacters(term) > MAX_TERM_LENGTH;
}

export function truncateContext(sentence: string): string {
  return Array.from(sentence.normalize('NFKC')).slice(0, MAX_CONTEXT_LENGTH).join('');
}

/** The script of `term` overrides `selectedLanguage` when the two disagree. */
export function getTermLanguage(term: string, selectedLanguage: Language): Language {
  if (containsHan(term)) {
    return 'zh';
  }
  return selectedLanguage === 'zh' ? 'en' : selectedLanguage;
}
