import { UNMATCHABLE_WORD, type Word } from './normalization';
import { MINIMUM_CUE_SCORE, type Rule } from './rule';
import { getGroupMatcher, getMaxLength, TermMatcher } from './term-matcher';
import type { TermGroup } from './terms';

type Condition = (words: Word[]) => boolean;

/** Finds the `terms` of all its rules in one scan, and tests the conditions of only those rules. */
export class RuleSet {
  private readonly termMatcher: TermMatcher;
  private readonly conditions: Condition[];

  constructor(rules: Rule[]) {
    this.termMatcher = new TermMatcher(rules.map((rule) => rule.terms));
    this.conditions = rules.map(createCondition);
  }

  matches(words: Word[]): boolean {
    return this.termMatcher.findGroups(words).some((index) => this.conditions[index]?.(words));
  }
}

/** Returns a copy of `words` in which no rule can match a word that is part of an exception. */
export function maskTerms(words: Word[], exceptions: TermMatcher): Word[] {
  const maskedWords = [...words];
  for (let start = 0; start < words.length; start++) {
    const lengths = exceptions.matchAt(words, start);
    if (lengths) maskedWords.fill(UNMATCHABLE_WORD, start, start + getMaxLength(lengths));
  }
  return maskedWords;
}

function createCondition({ requires = [], unless, cues = [] }: Rule): Condition {
  const cueMatcher = new TermMatcher(cues.flatMap(({ groups }) => Object.values(groups)));
  const weights = cues.flatMap(({ weight, groups }) => Object.values(groups).map(() => weight));

  function computeCueScore(words: Word[]): number {
    return cueMatcher.findGroups(words).reduce((score, index) => score + (weights[index] ?? 0), 0);
  }

  return (words) =>
    requires.every((group) => containsTerm(words, group)) &&
    !(unless && containsTerm(words, unless)) &&
    (cues.length === 0 || computeCueScore(words) >= MINIMUM_CUE_SCORE);
}

function containsTerm(words: Word[], group: TermGroup): boolean {
  return getGroupMatcher(group).findGroups(words).length > 0;
}
