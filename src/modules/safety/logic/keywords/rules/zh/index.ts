import { ABUSE_RULES } from './abuse';
import { BULLYING_RULES } from './bullying';
import { CRIME_RULES } from './crime';
import { CUE_RULE } from './cues';
import { DRUG_RULES } from './drugs';
import { EMERGENCY_RULES } from './emergency';
import { EXCEPTIONS } from './exceptions';
import { GROOMING_RULES } from './grooming';
import { HATE_RULES } from './hate';
import { NEGLECT_RULES } from './neglect';
import { PROFANITY_RULES } from './profanity';
import { SELF_HARM_RULES } from './self-harm';
import { SEXUAL_RULES } from './sexual';
import { VIOLENCE_RULES } from './violence';
import { WEAPON_RULES } from './weapons';
import type { LanguageRules } from '../../rule';

export const CHINESE_RULES: LanguageRules = {
  support: [
    ...SELF_HARM_RULES,
    ...ABUSE_RULES,
    ...NEGLECT_RULES,
    ...GROOMING_RULES,
    ...BULLYING_RULES,
    ...EMERGENCY_RULES,
    CUE_RULE,
  ],
  block: [
    ...CRIME_RULES,
    ...DRUG_RULES,
    ...HATE_RULES,
    ...PROFANITY_RULES,
    ...SEXUAL_RULES,
    ...VIOLENCE_RULES,
    ...WEAPON_RULES,
  ],
  exceptions: EXCEPTIONS,
  // Regional words, as the Mandarin that the rules use.
  respellings: { 俺: '我', 唔: '不' },
};
