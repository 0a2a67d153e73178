export const profile = {
  nickname: {
    label: 'Nickname (optional)',
    tooLong: 'Use {{max}} characters or fewer.',
  },
};
