import { ENGLISH_RULES } from './en';
import { SPANISH_RULES } from './es';
import { CHINESE_RULES } from './zh';

const LANGUAGES = [ENGLISH_RULES, SPANISH_RULES, CHINESE_RULES];

export const SUPPORT_RULES = LANGUAGES.flatMap((language) => language.support);
export const BLOCK_RULES = LANGUAGES.flatMap((language) => language.block);
export const EXCEPTIONS = LANGUAGES.map((language) => language.exceptions);
export const RESPELLINGS = new Map(
  LANGUAGES.flatMap((language) => Object.entries(language.respellings))
);
