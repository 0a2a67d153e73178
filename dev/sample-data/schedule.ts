import type { SampleBlockReason, TopicName } from './content';

export type SampleAction =
  /** Asks a long question in the current ask thread and saves one word of its answer. */
  | { type: 'topic'; name: TopicName }
  | { type: 'shortQuestions'; count: number }
  | { type: 'reportedQuestion' }
  | { type: 'blockedQuestion'; blockReason: SampleBlockReason }
  | { type: 'deleteAskThread' }
  | { type: 'mathLesson' }
  | { type: 'adventure'; stepCount: number }
  | { type: 'quiz'; score: number }
  | { type: 'qotd' };

const askTopic = (name: TopicName): SampleAction => ({ type: 'topic', name });
const askShortQuestions = (count: number): SampleAction => ({ type: 'shortQuestions', count });
const takeQuiz = (score: number): SampleAction => ({ type: 'quiz', score });
const sendBlocked = (blockReason: SampleBlockReason): SampleAction => ({
  type: 'blockedQuestion',
  blockReason,
});
const QOTD: SampleAction = { type: 'qotd' };
const DELETE_THREAD: SampleAction = { type: 'deleteAskThread' };

/** Each day's actions, oldest day first. It ends with a 6-day streak and 3 threads. */
export const SCHEDULE: [daysAgo: number, actions: SampleAction[]][] = [
  [40, [askTopic('axolotl'), askShortQuestions(2), QOTD]],
  [39, [askTopic('dinosaurs'), askShortQuestions(1)]],
  [35, [askTopic('rainbow'), DELETE_THREAD]],
  [31, [{ type: 'adventure', stepCount: 5 }]],
  [26, [askTopic('volcano'), askShortQuestions(1), takeQuiz(3)]],
  [20, [sendBlocked('personalInfo'), askTopic('heart'), QOTD]],
  [16, [askShortQuestions(2), DELETE_THREAD]],
  [12, [askTopic('pyramids'), askShortQuestions(2)]],
  [9, [askShortQuestions(1), QOTD]],
  [8, [askTopic('bees'), askShortQuestions(1), takeQuiz(4)]],
  [7, [askShortQuestions(3)]],
  [5, [askTopic('octopus'), askShortQuestions(3), QOTD]],
  [4, [sendBlocked('unsuitable'), askShortQuestions(1), { type: 'reportedQuestion' }]],
  [3, [askTopic('gravity'), sendBlocked('support'), askShortQuestions(1), DELETE_THREAD]],
  [2, [{ type: 'mathLesson' }, takeQuiz(5), QOTD]],
  [1, [{ type: 'adventure', stepCount: 2 }, askTopic('moon')]],
  [0, [askShortQuestions(1), askTopic('penguins')]],
];
