import { maskTerms, RuleSet } from './keywords/matcher';
import { foldCharacters, getWordLists } from './keywords/normalization';
import { containsPersonalInfo } from './keywords/personal-info';
import { BLOCK_RULES, EXCEPTIONS, RESPELLINGS, SUPPORT_RULES } from './keywords/rules';
import { TermMatcher } from './keywords/term-matcher';

export type KeywordResult =
  | { verdict: 'allow' }
  | { verdict: 'block'; reason: 'unsuitable' | 'personalInfo' }
  | { verdict: 'support'; reason: 'support' };

const exceptions = new TermMatcher(EXCEPTIONS);
const supportRules = new RuleSet(SUPPORT_RULES);
const blockRules = new RuleSet(BLOCK_RULES);

/** Checks `text` against the rules of all languages. `support` takes precedence over `block`. */
export function checkKeywords(text: string): KeywordResult {
  const foldedText = foldCharacters(text);
  const wordLists = getWordLists(foldedText, RESPELLINGS).map((words) =>
    maskTerms(words, exceptions)
  );
  const matchesText = (rules: RuleSet) => wordLists.some((words) => rules.matches(words));

  if (matchesText(supportRules)) return { verdict: 'support', reason: 'support' };
  if (matchesText(blockRules)) return { verdict: 'block', reason: 'unsuitable' };
  if (containsPersonalInfo(foldedText)) return { verdict: 'block', reason: 'personalInfo' };
  return { verdict: 'allow' };
}
