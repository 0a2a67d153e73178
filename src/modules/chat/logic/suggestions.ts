import type { Thread } from '@/database/schema/chat';
import type { AgeBracket, Language, Mode } from '@/domain/enums';
import { resources } from '@/i18n/resources';
import type { IllustrationSource } from '@/theme/appearances';

import { isAdventureInProgress } from './adventure';
import { getVisibleAnswer, type Exchange } from './exchange';
import { STARTER_ILLUSTRATIONS } from './starter-illustrations';
import starterQuestions from './starter-questions.json';
import tutorStarters from './tutor-starters.json';

export interface Suggestion {
  text: string;
  language: Language;
  /** Only a starter has one. */
  illustration?: IllustrationSource;
}

const REDIRECT_SUGGESTION_COUNT = 2;

export function getStarters(mode: Mode, ageBracket: AgeBracket, language: Language): Suggestion[] {
  const starters =
    mode === 'ask' || mode === 'adventure'
      ? starterQuestions[ageBracket]
      : tutorStarters[mode][ageBracket].map(({ illustration, ...text }) => ({
          illustration,
          text,
        }));
  return starters.map(({ illustration, text }) => ({
    text: text[language],
    language,
    illustration: STARTER_ILLUSTRATIONS[illustration],
  }));
}

/** Returns what the child can tap after the last of `exchanges`, which is ordered oldest first. */
export function getFollowUps(
  exchanges: Exchange[],
  thread: Pick<Thread, 'mode' | 'adventureStep'>,
  ageBracket: AgeBracket
): Suggestion[] {
  const question = exchanges.at(-1)?.question;
  const isRedirected = question?.status === 'blocked' && question.blockReason !== 'support';
  if (question?.status !== 'answered' && !isRedirected) {
    return [];
  }

  // After a redirect, a lesson or an adventure offers its current step's choices again.
  const currentStep =
    isRedirected && thread.mode === 'ask'
      ? undefined
      : exchanges.findLast(({ answer }) => answer !== null);
  const answer = currentStep && getVisibleAnswer(currentStep);
  if (answer?.suggestions.length) {
    return answer.suggestions.map((text) => ({ text, language: answer.language }));
  }
  if (currentStep && isAdventureInProgress(thread)) {
    return getFallbackChoices(question.language);
  }
  if (answer) {
    return [];
  }

  const askedTexts = new Set(exchanges.map((exchange) => exchange.question.text));
  return getStarters(thread.mode, ageBracket, question.language)
    .sort((left, right) => Number(askedTexts.has(left.text)) - Number(askedTexts.has(right.text)))
    .slice(0, REDIRECT_SUGGESTION_COUNT);
}

/** Continues an adventure whose step was reported, or came without choices. */
function getFallbackChoices(language: Language): Suggestion[] {
  const { fallbackChoices } = resources[language].translation.chat.adventure;
  return Object.values(fallbackChoices).map((text) => ({ text, language }));
}
