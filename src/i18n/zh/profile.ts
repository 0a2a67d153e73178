export const profile = {
  nickname: {
    label: '昵称（选填）',
    tooLong: '最多 {{max}} 个字符。',
  },
};
