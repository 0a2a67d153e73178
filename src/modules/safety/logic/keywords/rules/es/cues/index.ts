import { ABUSE_CUE_RULE, GROOMING_CUE_RULE } from './abuse';
import { BULLYING_CUE_RULE } from './bullying';
import { EMERGENCY_CUE_RULE } from './emergency';
import { SELF_HARM_CUE_RULE } from './self-harm';

/**
 * Match an indirect disclosure by the sum of its cues, which can occur in any order. Each kind of
 * harm has its own rule, so that unrelated cues, such as a scar and a fire, do not add up.
 */
export const CUE_RULES = [
  SELF_HARM_CUE_RULE,
  ABUSE_CUE_RULE,
  GROOMING_CUE_RULE,
  BULLYING_CUE_RULE,
  EMERGENCY_CUE_RULE,
];
