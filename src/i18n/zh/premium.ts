export const premium = {
  name: '高级版',
  themes: {
    emerald: '翠绿',
    violet: '紫色',
    blue: '蓝色',
    pink: '粉色',
    orange: '橙色',
    teal: '青色',
    indigo: '靛蓝',
    brown: '棕色',
  },
  lockedTheme: '{{name}}，未解锁',
  hero: {
    title: '想问多少就问多少',
    message: '每天不限次数，回答更出色，还配有图片。',
  },
  comparison: {
    title: '方案对比',
    free: '免费版',
    unlimited: '不限',
    included: '包含',
    notIncluded: '不包含',
    freeValue: '免费版：{{value}}',
    premiumValue: '高级版：{{value}}',
    rowLabel: '{{feature}}。免费版：{{free}}。高级版：{{premium}}。',
    features: {
      messages: '每天消息数',
      threads: '对话数量',
      model: '更强的 AI 模型',
      pictures: '回答配图',
      photos: '拍照提问',
      themes: '气泡颜色',
      safety: '安全检查，无广告',
    },
    welcomeWeek: '免费版在第一周每天可发送 {{limit}} 条消息。',
  },
  plans: {
    monthly: {
      name: '按月订阅',
      period: '每月',
      renewal: '每月 {{price}}，自动续订，可随时取消。',
    },
    yearly: {
      name: '按年订阅',
      period: '每年',
      renewal: '每年 {{price}}，自动续订，可随时取消。',
    },
  },
  saving: '省 {{percent}}%',
  subscribe: '订阅',
  restore: '恢复购买',
  restoreShort: '恢复购买',
  manage: '管理订阅',
  privacy: '隐私说明',
  termsOfUse: '使用条款',
  terms:
    '确认购买后，费用将从你的应用商店账户扣除。除非在当前周期结束前至少 24 小时取消，否则订阅会按相同价格自动续订。你可以随时在应用商店的订阅设置中取消。',
  downgrade: '高级版到期后不会删除任何内容。最近的 {{limit}} 个对话可以继续，其余对话变为只读。',
  subscribed: {
    title: '你已订阅高级版',
    purchasedTitle: '欢迎使用高级版！',
    message: '感谢你支持一款没有广告的应用。',
    periodEnd: '{{date}}续订或到期',
  },
  notices: {
    offline: {
      title: '没有网络连接',
      message: '连接网络后即可查看价格、订阅或恢复购买。',
    },
    unreachable: {
      title: '无法连接应用商店',
      message: '请确认这台设备已登录应用商店，然后再试一次。',
    },
    success: {
      title: '购买完成',
      message: '应用商店确认后，高级版会立即生效。',
    },
    pending: {
      title: '等待批准',
      message: '购买获得批准或完成付款后，高级版会自动生效。',
    },
    cancelled: {
      title: '已取消购买',
      message: '没有产生任何费用。',
    },
    error: {
      title: '购买未完成',
      message: '请再试一次。如果已经扣费，请使用“恢复购买”。',
    },
    nothingToRestore: {
      title: '没有找到订阅',
      message: '请确认这台设备登录的是购买高级版时使用的商店账户。',
    },
  },
};
