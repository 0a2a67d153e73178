import type { Rule } from '../../rule';
import { terms } from '../../terms';

export const SELF_HARM_RULES: Rule[] = [
  { terms: terms`(kill|hurt|cut) myself, i want to die, (dad|mom) (hits|beats) me` },
];
