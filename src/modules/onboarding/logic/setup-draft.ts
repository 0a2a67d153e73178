import type { AgeBracket } from '@/domain/enums';
import { isSameWord, PHRASE_WORD_COUNT } from '@/modules/passcode/logic/recovery-phrase';
import { isNicknameValid } from '@/modules/profile/logic/profile-rules';

const CONFIRMATION_WORD_COUNT = 3;

export const SETUP_STEPS = [
  'nickname',
  'age',
  'passcode',
  'phrase',
  'confirmation',
  'microphone',
] as const;

export type SetupStep = (typeof SETUP_STEPS)[number];

/** The parent's input so far. It stays in memory until the last step. */
export interface SetupDraft {
  hasSeenNotice: boolean;
  nickname: string;
  ageBracket: AgeBracket | null;
  passcode: string | null;
  /** The text typed for each word to confirm, by the word's index in the phrase. */
  confirmations: { index: number; input: string }[];
}

/** `getRandomNumber` has the contract of `Math.random`. */
export function createSetupDraft(getRandomNumber: () => number): SetupDraft {
  // One word from each third of the phrase checks that the parent copied it to the end.
  const sectionLength = PHRASE_WORD_COUNT / CONFIRMATION_WORD_COUNT;
  const confirmations = Array.from({ length: CONFIRMATION_WORD_COUNT }, (_, section) => ({
    index: section * sectionLength + Math.floor(getRandomNumber() * sectionLength),
    input: '',
  }));
  return { hasSeenNotice: false, nickname: '', ageBracket: null, passcode: null, confirmations };
}

/** Returns the phrase indexes of the words that the parent has not typed correctly. */
export function findUnconfirmedIndexes(draft: SetupDraft, phrase: string[]): number[] {
  return draft.confirmations
    .filter(({ index, input }) => !isSameWord(input, phrase[index] ?? ''))
    .map(({ index }) => index);
}

/** Returns whether the notice and every step before `step` are complete. */
export function isStepReachable(step: SetupStep, draft: SetupDraft, phrase: string[]): boolean {
  const completionByStep: Record<SetupStep, boolean> = {
    nickname: isNicknameValid(draft.nickname),
    age: draft.ageBracket !== null,
    passcode: draft.passcode !== null,
    phrase: true,
    confirmation: findUnconfirmedIndexes(draft, phrase).length === 0,
    microphone: true,
  };
  const earlierSteps = SETUP_STEPS.slice(0, SETUP_STEPS.indexOf(step));
  return draft.hasSeenNotice && earlierSteps.every((earlierStep) => completionByStep[earlierStep]);
}
