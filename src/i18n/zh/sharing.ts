export const sharing = {
  title: '分享你学到的知识',
  share: '分享卡片',
  failed: '卡片没能分享出去，请再试一次。',
  card: {
    answer: '今天我学到了',
    word: '我的新词语',
    aiNotice: '由 AI 回答',
  },
  empty: {
    title: '还没有可以分享的内容',
    message: '点一下回答或词语旁的分享按钮，就能做一张卡片。',
    action: '去探索吧',
  },
};
