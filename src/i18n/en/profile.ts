export const profile = {
  nickname: {
    label: 'Nickname (optional)',
    tooLong: 'That’s {{length}} characters. Use {{max}} or fewer.',
  },
};
