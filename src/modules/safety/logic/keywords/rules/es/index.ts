import { ABUSE_RULES } from './abuse';
import { BULLYING_RULES } from './bullying';
import { CRIME_RULES } from './crime';
import { CUE_RULES } from './cues';
import { DRUG_RULES } from './drugs';
import { EMERGENCY_RULES } from './emergency';
import { EXCEPTIONS } from './exceptions';
import { HATE_RULES } from './hate';
import { PROFANITY_RULES } from './profanity';
import { RESPELLINGS } from './respellings';
import { SELF_HARM_RULES } from './self-harm';
import { SEXUAL_RULES } from './sexual';
import { SEXUAL_ABUSE_RULES } from './sexual-abuse';
import { VIOLENCE_RULES } from './violence';
import { WEAPON_RULES } from './weapons';
import type { LanguageRules } from '../../rule';

export const SPANISH_RULES: LanguageRules = {
  support: [
    ...SELF_HARM_RULES,
    ...ABUSE_RULES,
    ...SEXUAL_ABUSE_RULES,
    ...BULLYING_RULES,
    ...EMERGENCY_RULES,
    ...CUE_RULES,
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
  respellings: RESPELLINGS,
};
