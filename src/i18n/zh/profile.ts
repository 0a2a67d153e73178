export const profile = {
  nickname: {
    label: '昵称（选填）',
    tooLong: '已输入 {{length}} 个字，最多 {{max}} 个。',
  },
};
