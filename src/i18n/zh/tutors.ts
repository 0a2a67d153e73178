export const tutors = {
  title: '小老师',
  prompt: '选一个科目吧，我们一步一步来！',
  descriptions: {
    math: '数一数，算一算，解谜题',
    reading: '字词、故事和大道理',
    science: '猜一猜，试一试，找原因',
    history: '认识很久以前的人',
  },
};
