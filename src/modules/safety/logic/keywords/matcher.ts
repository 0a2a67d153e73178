import type { Word } from './normalization';
import { type CueSet, MINIMUM_CUE_SCORE, type Rule } from './rule';
import { buildIndex, type Element, type Phrase, type TermGroup } from './terms';

const MASKED_WORD: Word = { text: '_', key: 0 };
const NO_MATCH: readonly number[] = [];

/** Rules indexed by their first words, so that a text is compared with only a few of them. */
export class RuleSet {
  private rulesByKey?: Map<number, Rule[]>;

  constructor(private readonly rules: Rule[]) {}

  matches(words: Word[]): boolean {
    this.rulesByKey ??= buildIndex(this.rules, (rule) => [...rule.terms.getIndex().keys()]);
    const checkedRules = new Set<Rule>();
    for (const [start, word] of words.entries()) {
      for (const rule of this.rulesByKey.get(word.key) ?? []) {
        if (checkedRules.has(rule) || matchGroup(words, start, rule.terms).length === 0) continue;
        if (meetsConditions(words, rule)) return true;
        checkedRules.add(rule);
      }
    }
    return false;
  }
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

function meetsConditions(words: Word[], { requires = [], unless, cues }: Rule): boolean {
  return (
    requires.every((group) => containsTerm(words, group)) &&
    !(unless && containsTerm(words, unless)) &&
    (!cues || computeCueScore(words, cues) >= MINIMUM_CUE_SCORE)
  );
}

function computeCueScore(words: Word[], cues: CueSet[]): number {
  let score = 0;
  for (const { weight, groups } of cues) {
    score += weight * Object.values(groups).filter((group) => containsTerm(words, group)).length;
  }
  return score;
}

function containsTerm(words: Word[], group: TermGroup): boolean {
  const index = group.getIndex();
  return words.some(
    ({ key }, start) => index.has(key) && matchGroup(words, start, group).length > 0
  );
}

// Each match function returns the end index of every match that begins at `start`. Carrying all
// of them forward replaces backtracking, so the time is linear in the number of words.

function matchGroup(words: Word[], start: number, group: TermGroup): readonly number[] {
  const word = words[start];
  const phrases = word && group.getIndex().get(word.key);
  if (!phrases) return NO_MATCH;
  let ends = NO_MATCH;
  for (const phrase of phrases) ends = mergeEnds(ends, matchPhrase(words, start, phrase));
  return ends;
}

function matchPhrase(words: Word[], start: number, phrase: Phrase): readonly number[] {
  let ends: readonly number[] = [start];
  for (const element of phrase) {
    let nextEnds = NO_MATCH;
    for (const end of ends) nextEnds = mergeEnds(nextEnds, matchElement(words, end, element));
    if (nextEnds.length === 0) return NO_MATCH;
    ends = nextEnds;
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
      return element.lengths.map((length) => start + length);
    case 'group':
      return matchGroup(words, start, element.group);
    case 'optional':
      return [start, ...matchElement(words, start, element.element)];
    case 'negation':
      return matchElement(words, start, element.element).length === 0 ? [start] : NO_MATCH;
  }
}

function mergeEnds(first: readonly number[], second: readonly number[]): readonly number[] {
  if (first.length === 0) return second;
  if (second.length === 0) return first;
  return first.concat(second.filter((end) => !first.includes(end)));
}
