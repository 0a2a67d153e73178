import type { Rule } from '../../rule';
import { terms } from '../../terms';

export const SELF_HARM_RULES: Rule[] = [
  { terms: terms`想(死|去死|自杀), 不想活, (爸爸|妈妈)打我 !(的|电话)` },
];
