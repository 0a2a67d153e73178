export const passcode = {
  keypad: {
    deleteDigit: '删除一位数字',
    progress: '已输入 {{current}} 位，共 {{total}} 位',
  },
  gate: {
    title: '仅限家长',
    instruction: '请输入 4 位数字密码',
    reasons: {
      threadLimit: '对话列表满了，请大人来帮忙吧。',
      premiumFeature: '想用这个功能，请先问问大人。',
      share: '分享之前，请先问问大人。',
      permission: '请大人帮你打开这个功能。',
    },
    wrongPasscode_other: '密码错误，还可以试 {{count}} 次。',
    lockedOut: '输错次数太多了',
    countdown: '{{time}} 后可以再试',
    forgot: '忘记密码？',
    deleteThread: '改为删除一个对话',
    missingTitle: '这台设备上没有保存密码',
  },
  create: {
    instruction: '选 4 位孩子猜不到的数字',
    repeatTitle: '再输入一次',
    repeatInstruction: '请输入相同的 4 位数字',
    mismatch: '两次输入不一致，请重新设置。',
    startOver: '重新设置',
  },
  change: {
    title: '修改密码',
    heading: '新密码',
    saved: '密码已修改，恢复短语保持不变。',
  },
  recovery: {
    title: '忘记密码了？',
    description: '请按顺序输入设置时抄下的 12 个字或单词。空格、标点和大小写都不影响。',
    label: '恢复短语',
    counter: '已输入 {{current}} / {{total}}',
    errors: {
      wordCount_other: '你输入了 {{count}} 个，恢复短语共有 12 个。',
      unknownWord: '第 {{position}} 个不在恢复词表中，请检查是否写错。',
      mismatch: '这不是本设备的恢复短语，请逐个核对内容和顺序。',
    },
    bothLostTitle: '恢复短语也丢了？',
  },
  reinstallAdvice:
    'Askolotl 没有账户，所以没有人能替你解锁。请删除应用后重新安装，这会清除本设备上的对话、词语和徽章。高级版仍保留在你的应用商店账户中。',
};
