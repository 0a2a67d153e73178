import type { Word } from './normalization';
import type { Rule } from './rule';
import type { Element, Phrase, TermGroup } from './terms';

const MASKED_WORD: Word = { text: '_', key: '_' };
const NO_MATCH: readonly number[] = [];

export function matchesRule(words: Word[], { terms, requires = [], unless }: Rule): boolean {
  return (
    containsTerm(words, terms) &&
    requires.every((group) => containsTerm(words, group)) &&
    !(unless && containsTerm(words, unless))
  );
}

/** Returns a copy of `words` in which no rule can match a word that is part of a term of `groups`. */
export function maskTerms(words: Word[], groups: TermGroup[]): Word[] {
  const maskedWords = [...words];
  for (const group of groups) {
    for (let start = 0; start < words.length; start++) {
      for (const end of matchGroup(words, start, group)) maskedWords.fill(MASKED_WORD, start, end);
    }
  }
  return maskedWords;
}

function containsTerm(words: Word[], group: TermGroup): boolean {
  const index = group.getIndex();
  return words.some((word, start) => index.has(word.key) && matchGroup(words, start, group).length);
}

// Each match function returns the end index of every match that begins at `start`. Carrying all
// of them forward replaces backtracking, so the time is linear in the number of words.

function matchGroup(words: Word[], start: number, group: TermGroup): readonly number[] {
  const phrases = group.getIndex().get(words[start]?.key ?? '');
  return phrases ? collectEnds(phrases, (phrase) => matchPhrase(words, start, phrase)) : NO_MATCH;
}

function matchPhrase(words: Word[], start: number, phrase: Phrase): readonly number[] {
  let ends: readonly number[] = [start];
  for (const element of phrase) {
    ends = collectEnds(ends, (end) => matchElement(words, end, element));
    if (ends.length === 0) break;
  }
  return ends;
}

function matchElement(words: Word[], start: number, element: Element): readonly number[] {
  const text = words[start]?.text ?? '';
  switch (element.kind) {
    case 'word':
      return element.forms.includes(text) ? [start + 1] : NO_MATCH;
    case 'prefix':
      return text.startsWith(element.prefix) ? [start + 1] : NO_MATCH;
    case 'gap':
      return Array.from(Array(element.maxLength + 1).keys(), (length) => start + length);
    case 'group':
      return matchGroup(words, start, element.group);
    case 'optional':
      return [start, ...matchGroup(words, start, element.group)];
    case 'negation':
      return matchGroup(words, start, element.group).length === 0 ? [start] : NO_MATCH;
  }
}

function collectEnds<Item>(
  items: readonly Item[],
  matchItem: (item: Item) => readonly number[]
): readonly number[] {
  let allEnds = NO_MATCH;
  for (const item of items) {
    const ends = matchItem(item);
    if (ends.length > 0) allEnds = allEnds.length > 0 ? [...new Set([...allEnds, ...ends])] : ends;
  }
  return allEnds;
}
