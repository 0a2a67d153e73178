import type { LanguageRules } from '../../rule';
import { EXCEPTIONS } from './exceptions';
import { PROFANITY_RULES } from './profanity';
import { SELF_HARM_RULES } from './self-harm';

export const ENGLISH_RULES: LanguageRules = {
  support: [...SELF_HARM_RULES],
  block: [...PROFANITY_RULES],
  exceptions: EXCEPTIONS,
  respellings: {},
};
