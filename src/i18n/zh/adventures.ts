export const adventures = {
  title: '探险',
  resume: '继续探险 · 第 {{step}} 步，共 {{stepCount}} 步',
  offline: '开始新的探险需要网络。联网以后就可以出发啦。',
  topic: {
    title: '我自己的主题',
    placeholder: '机器人管理的城市……',
    shortPlaceholder: '机器人……',
    submit: '出发',
    tooLong: '有点长啦，最多 {{limit}} 个字。',
  },
};
