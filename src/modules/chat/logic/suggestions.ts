import type { AgeBracket, Language, Mode, TopicTag } from '@/domain/enums';

import { getVisibleAnswer, type Exchange } from './exchange';
import starterQuestions from './starter-questions.json';
import tutorStarters from './tutor-starters.json';

export interface Suggestion {
  text: string;
  language: Language;
  /** Selects the illustration. The model's suggestions have none. */
  topicTag?: TopicTag;
}

const REDIRECT_SUGGESTION_COUNT = 2;

export function getStarters(mode: Mode, ageBracket: AgeBracket, language: Language): Suggestion[] {
  if (mode === 'ask' || mode === 'adventure') {
    return starterQuestions[ageBracket].map(({ topic, text }) => ({
      text: text[language],
      language,
      topicTag: topic as TopicTag,
    }));
  }
  const topicTag = mode === 'reading' ? 'language' : mode;
  return tutorStarters[mode][ageBracket].map((text) => ({
    text: text[language],
    language,
    topicTag,
  }));
}

/** Returns what the child can tap after the last of `exchanges`, which is ordered oldest first. */
export function getFollowUps(
  exchanges: Exchange[],
  mode: Mode,
  ageBracket: AgeBracket
): Suggestion[] {
  const latest = exchanges.at(-1);
  if (!latest || latest.question.blockReason === 'support') {
    return [];
  }
  const { status, reportedAt, language } = latest.question;
  if (status === 'sending' || status === 'failed') {
    return [];
  }

  // After a redirect, a lesson or an adventure offers its current step's choices again.
  const currentStep = exchanges.findLast(({ answer }) => answer !== null);
  const isRedirected = status === 'blocked' || reportedAt !== null;
  if (currentStep && !(isRedirected && mode === 'ask')) {
    const answer = getVisibleAnswer(currentStep);
    return answer?.suggestions.map((text) => ({ text, language: answer.language })) ?? [];
  }

  const askedTexts = new Set(exchanges.map(({ question }) => question.text));
  return getStarters(mode, ageBracket, language)
    .sort((left, right) => Number(askedTexts.has(left.text)) - Number(askedTexts.has(right.text)))
    .slice(0, REDIRECT_SUGGESTION_COUNT);
}
