import type { components } from '@/api/schema.generated';

type Schemas = components['schemas'];

export type AgeBracket = Schemas['AgeBracket'];
export type BlockReason = Schemas['BlockReason'];
export type Language = Schemas['Language'];
export type Mode = Schemas['Mode'];
export type ReportReason = Schemas['ReportReason'];
export type TopicTag = Schemas['TopicTag'];
export type WordMeaning = Schemas['WordMeaning'];
export type TutorMode = Exclude<Mode, 'ask' | 'adventure'>;

export const AGE_BRACKETS: readonly AgeBracket[] = ['5-7', '8-10', '11-13'];
export const LANGUAGES: readonly Language[] = ['en', 'es', 'zh'];
export const TUTOR_MODES: readonly TutorMode[] = ['math', 'reading', 'science', 'history'];

/** Each language's name in that language; never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  zh: '简体中文',
};
