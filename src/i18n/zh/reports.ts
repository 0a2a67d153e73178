export const reports = {
  open: '反馈这个回答',
  title: '这个回答有什么问题？',
  message: '我们会隐藏这个回答，留给家长查看。你没有做错什么。',
  reasons: {
    upsetting: '它让我难过或害怕',
    incorrect: '我觉得它不对',
    confusing: '我看不懂',
    other: '其他原因',
  },
  hidden: {
    title: '回答已隐藏',
    message: '谢谢你告诉我们。家长可以查看这个回答。',
  },
};
