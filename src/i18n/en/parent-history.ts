export const history = {
  title: 'Question history',
  search: 'Search questions and answers',
  searchPlaceholder: 'Search',
  filters: { all: 'All', support: 'Support', blocked: 'Blocked', reported: 'Reported' },
  answer: 'Lolo’s answer',
  lookup: 'Word look-up',
  photo: 'Your child’s photo',
  hiddenPhoto: 'With a photo, hidden until it passes the safety check',
  picture: 'Picture in the answer',
  unanswered: 'Not answered yet',
  deleted: 'From a deleted chat',
  whatToDo: 'What to do next',
  readTips: 'Tips for getting started',
  showAll: 'Show all questions',
  pageFailed: 'Older questions didn’t load.',
  reasons: {
    support: {
      title: 'Your child may need support',
      advice:
        'Lolo showed a caring message and suggested a trusted grown-up. Find a quiet moment and try: “How are you feeling? You’re not in trouble.”',
    },
    unsuitable: {
      title: 'Blocked: not suited to this age',
      advice: 'Curiosity is normal. Try: “Where did you hear about that? You can always ask me.”',
    },
    personalInfo: {
      title: 'Blocked: personal details',
      advice:
        'Explain which details stay private. Try: “Our address and phone number are only for people we know.”',
    },
    photo: {
      title: 'Blocked: the photo didn’t pass the safety check',
      advice: 'The photo was deleted. Try: “What did you want to find out? Let’s look together.”',
    },
    upsetting: {
      title: 'Reported as upsetting',
      advice: 'The answer is hidden from your child. Try: “Thanks for telling. What bothered you?”',
    },
    incorrect: {
      title: 'Reported as wrong',
      advice: 'AI does make mistakes. Try: “Good thinking! How could we check that?”',
    },
    confusing: {
      title: 'Reported as confusing',
      advice: 'If it happens often, choose a younger age. Try: “Which part was tricky?”',
    },
    other: {
      title: 'Reported by your child',
      advice: 'The answer is hidden from your child. Try: “What didn’t feel right about it?”',
    },
  },
  empty: {
    all: {
      title: 'No questions yet',
      message: 'Everything your child asks will appear here, with Lolo’s answer.',
    },
    search: {
      title: 'No matches',
      message: 'Try fewer words, or the language your child asked in.',
    },
    support: {
      title: 'No support messages',
      message: 'If your child writes about being hurt, bullied or unsafe, it will appear here.',
    },
    blocked: {
      title: 'Nothing blocked',
      message: 'Questions stopped by a safety check will appear here.',
    },
    reported: {
      title: 'Nothing reported',
      message: 'Answers that your child flags will appear here.',
    },
  },
};
