export const history = {
  title: '提问记录',
  search: '搜索问题和回答',
  searchPlaceholder: '搜索',
  filters: { all: '全部', support: '需关怀', blocked: '已拦截', reported: '已举报' },
  answer: '洛洛的回答',
  lookup: '查词',
  photo: '孩子拍的照片',
  hiddenPhoto: '附有照片，通过安全检查后才会显示',
  picture: '回答中的图片',
  unanswered: '还没有回答',
  deleted: '来自已删除的对话',
  whatToDo: '接下来怎么做',
  readTips: '看看入门建议',
  showAll: '查看全部问题',
  pageFailed: '更早的问题没有加载出来。',
  reasons: {
    support: {
      title: '孩子可能需要帮助',
      advice:
        '洛洛显示了一段关怀的话，并建议孩子告诉信任的大人。找个安静的时候问问：“你现在感觉怎么样？我不会怪你。”',
    },
    unsuitable: {
      title: '已拦截：不适合这个年龄',
      advice: '好奇是很正常的。可以说：“你是在哪里听到的？想知道什么都可以问我。”',
    },
    personalInfo: {
      title: '已拦截：包含个人信息',
      advice: '告诉孩子哪些信息要保密。可以说：“我们的地址和电话只能告诉认识的人。”',
    },
    photo: {
      title: '已拦截：照片未通过安全检查',
      advice: '照片已被删除。可以说：“你想知道什么？我们一起看看。”',
    },
    upsetting: {
      title: '已举报：让孩子不舒服',
      advice: '这条回答已对孩子隐藏。可以说：“谢谢你告诉我。哪里让你不舒服？”',
    },
    incorrect: {
      title: '已举报：内容好像不对',
      advice: 'AI 确实会出错。可以说：“真会思考！我们可以怎么查证呢？”',
    },
    confusing: {
      title: '已举报：看不懂',
      advice: '如果经常这样，可以选择更小的年龄段。可以说：“哪一部分比较难？”',
    },
    other: {
      title: '孩子举报了这条回答',
      advice: '这条回答已对孩子隐藏。可以说：“你觉得哪里不对劲？”',
    },
  },
  empty: {
    all: { title: '还没有提问', message: '孩子问的每个问题和洛洛的回答都会显示在这里。' },
    search: { title: '没有找到结果', message: '试试更短的关键词，或换成孩子提问时用的语言。' },
    support: {
      title: '没有需要关怀的消息',
      message: '如果孩子提到受伤害、被欺负或遇到危险，会显示在这里。',
    },
    blocked: { title: '没有被拦截的内容', message: '被安全检查拦下的问题会显示在这里。' },
    reported: { title: '没有被举报的内容', message: '孩子举报的回答会显示在这里。' },
  },
};
