export const onboarding = {
  welcome: {
    tagline: '小小好奇心，大大的答案',
    safety: { title: '四道安全检查', description: '每条回答都先检查，再给孩子看。' },
    privacy: { title: '隐私优先', description: '没有广告，不追踪，不共享数据。' },
    accuracy: {
      title: '最好一起探索',
      description: '回答由 AI 生成，可能有误，请陪同使用。',
    },
    start: '我是家长，开始设置',
  },
  nickname: {
    title: '孩子叫什么？',
    description: '写个小名就可以，它只会保存在这台设备上。',
  },
  age: {
    title: '孩子几岁了？',
    namedTitle: '{{nickname}}几岁了？',
    description: '洛洛会按这个年龄来回答，之后可以随时修改。',
  },
  passcode: {
    title: '设置家长密码',
    keep: '沿用刚才设置的密码',
  },
  phrase: {
    title: '你的恢复短语',
    description: '忘记密码时，可以用这 12 个字重设。设置完成后，它们不会再显示。',
    advice: '请按顺序抄在纸上，放在孩子找不到的地方。',
    next: '我已经抄好了',
  },
  confirmation: {
    title: '核对一下',
    description: '请从抄下的恢复短语中找出这 3 个字并输入。',
    label: '第 {{position}} 个字',
    empty: '请输入恢复短语的第 {{position}} 个字。',
    mismatch: '这不是第 {{position}} 个字，请再核对一下。',
    showPhrase: '再看一遍恢复短语',
  },
  microphone: {
    title: '最后一步',
    description: '还不会打字的孩子可以直接开口提问。这一步可以跳过。',
    cardTitle: '语音提问',
    privacy: '语音在这台设备上转成文字，录音不会保存，也不会上传。',
    enable: '设置麦克风',
    granted: '麦克风已开启',
    denied: '麦克风未开启。孩子仍然可以打字提问，你也可以稍后在系统设置里开启。',
  },
  welcomeWeek: {
    title: '欢迎周',
    description: '前 7 天每天 {{welcomeLimit}} 条免费消息，之后每天 {{freeLimit}} 条，不会扣费。',
  },
  parentAreaHint: '点首页上的小锁，可以查看所有提问和修改设置。',
  finish: '完成设置',
  saveFailed: '设置未能保存。请清理一些存储空间后再试一次。',
};
