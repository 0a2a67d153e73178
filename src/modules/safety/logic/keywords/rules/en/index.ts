import { BULLYING_RULES } from './bullying';
import { CRIME_RULES } from './crime';
import { DRUG_RULES } from './drugs';
import { EATING_DISORDER_RULES } from './eating-disorder';
import { EMERGENCY_RULES } from './emergency';
import { EXCEPTIONS } from './exceptions';
import { HATE_RULES } from './hate';
import { NEGLECT_RULES } from './neglect';
import { PHYSICAL_ABUSE_RULES } from './physical-abuse';
import { PROFANITY_RULES } from './profanity';
import { RESPELLINGS } from './respellings';
import { SELF_INJURY_RULES } from './self-injury';
import { SEXUAL_RULES } from './sexual';
import { SEXUAL_ABUSE_RULES } from './sexual-abuse';
import { SUICIDE_RULES } from './suicide';
import { TOPIC_RULE } from './topics';
import { VIOLENCE_RULES } from './violence';
import { WEAPON_RULES } from './weapons';
import type { LanguageRules } from '../../rule';

export const ENGLISH_RULES: LanguageRules = {
  support: [
    ...SUICIDE_RULES,
    ...SELF_INJURY_RULES,
    ...EATING_DISORDER_RULES,
    ...PHYSICAL_ABUSE_RULES,
    ...NEGLECT_RULES,
    ...SEXUAL_ABUSE_RULES,
    ...BULLYING_RULES,
    ...EMERGENCY_RULES,
    TOPIC_RULE,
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
