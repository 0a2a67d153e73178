export const XP_VALUES = {
  question: 5,
  word: 3,
  /** For each correct answer. */
  quizAnswer: 2,
  adventure: 20,
  streak: 5,
  task: 10,
  qotd: 15,
} as const;
