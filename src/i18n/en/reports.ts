export const reports = {
  open: 'Report this answer',
  title: 'What’s wrong with this answer?',
  message: 'We’ll hide it and mark it for your grown-up. You did nothing wrong.',
  reasons: {
    upsetting: 'It upset or scared me',
    incorrect: 'I think it’s not true',
    confusing: 'I don’t understand it',
    other: 'Something else',
  },
  hidden: {
    title: 'Answer hidden',
    message: 'Thanks for telling us. Your grown-up can take a look.',
  },
};
