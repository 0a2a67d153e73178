export const sharing = {
  title: 'Share what you learned',
  share: 'Share card',
  failed: 'The card couldn’t be shared. Please try again.',
  card: {
    answer: 'Today I learned',
    word: 'My new word',
    aiNotice: 'Answered by AI',
  },
  empty: {
    title: 'Nothing to share yet',
    message: 'Tap the share button on an answer or a word to make a card.',
    action: 'Let’s explore',
  },
};
