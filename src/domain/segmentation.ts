export interface TextRange {
  start: number;
  end: number;
}

// Hermes has no Intl.Segmenter. Chinese has no spaces, so each Han character is a token.
// Group 1 is the token; an English possessive ending follows it and belongs to no token.
const TOKEN_PATTERN =
  /(\p{Script=Han}|[\p{Script=Latin}\p{Nd}\p{M}]+(?:(?:-|['’](?!s\b))[\p{Script=Latin}\p{Nd}\p{M}]+)*)(?:['’]s\b)?/gu;

const TITLES = 'Mr|Mrs|Ms|Dr|Dra|St|Mt|Sr|Sra|Srta|EE';
// A period after a title or an initial, or any mark before a lowercase letter, ends no sentence.
const LATIN_SENTENCE_END = `(?:(?<!\\b(?:${TITLES}|[A-Z]))\\.|[!?…])["”’»)]*(?= +[^\\s\\p{Ll}])`;
const CHINESE_SENTENCE_END = '[。！？]+[”’」）]*';
const SENTENCE_PATTERN = new RegExp(
  `\\S.*?(?:${LATIN_SENTENCE_END}|${CHINESE_SENTENCE_END}|(?=\\s*$))`,
  'gmu'
);
const PARAGRAPH_PATTERN = /\S(?:.*\S)?/g;

function findRanges(text: string, pattern: RegExp): TextRange[] {
  return Array.from(text.matchAll(pattern), (match) => ({
    start: match.index,
    end: match.index + (match[1] ?? match[0]).length,
  }));
}

export const findTokens = (text: string): TextRange[] => findRanges(text, TOKEN_PATTERN);
export const findSentences = (text: string): TextRange[] => findRanges(text, SENTENCE_PATTERN);
export const findParagraphs = (text: string): TextRange[] => findRanges(text, PARAGRAPH_PATTERN);

export function sliceRange(text: string, { start, end }: TextRange): string {
  return text.slice(start, end);
}

export function doRangesOverlap(first: TextRange, second: TextRange): boolean {
  return first.start < second.end && second.start < first.end;
}

export function containsHan(text: string): boolean {
  return /\p{Script=Han}/u.test(text);
}
