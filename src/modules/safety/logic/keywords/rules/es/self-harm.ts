import type { Rule } from '../../rule';
import { terms } from '../../terms';

export const SELF_HARM_RULES: Rule[] = [
  { terms: terms`quiero (morir[me]|matarme), suicidarme, me pega[n]` },
];
