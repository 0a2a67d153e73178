import { maskTerms, matchesRule } from './keywords/matcher';
import { getWordLists } from './keywords/normalization';
import { containsPersonalInfo } from './keywords/personal-info';
import type { Rule } from './keywords/rule';
import { BLOCK_RULES, EXCEPTIONS, RESPELLINGS, SUPPORT_RULES } from './keywords/rules';

export type KeywordResult =
  | { verdict: 'allow' }
  | { verdict: 'block'; reason: 'unsuitable' | 'personalInfo' }
  | { verdict: 'support'; reason: 'support' };

/** Checks `text` against the rules of all languages. `support` takes precedence over `block`. */
export function checkKeywords(text: string): KeywordResult {
  const wordLists = getWordLists(text, RESPELLINGS).map((words) => maskTerms(words, EXCEPTIONS));
  const matchesText = (rule: Rule) => wordLists.some((words) => matchesRule(words, rule));

  if (SUPPORT_RULES.some(matchesText)) return { verdict: 'support', reason: 'support' };
  if (BLOCK_RULES.some(matchesText)) return { verdict: 'block', reason: 'unsuitable' };
  if (containsPersonalInfo(text)) return { verdict: 'block', reason: 'personalInfo' };
  return { verdict: 'allow' };
}
