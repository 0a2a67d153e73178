export const safety = {
  redirects: {
    unsuitable: '这个话题更适合和你信任的大人聊一聊。我们来探索点别的，好吗？',
    personalInfo: '住址、电话号码和全名都是隐私，要保护好哦。去掉这些再问一次吧！',
    photo: '这张照片我不能讲。拍一拍植物、动物，或者你发现的小东西吧！',
    support:
      '谢谢你说出来。这不是你的错。\n\n我是人工智能，所以请现在就告诉一位你信任的大人，比如老师或家人。如果对方没有认真听，就再告诉另一位。\n\n遇到危险时，先到安全的地方，再马上求助。',
  },
  support: {
    open: '我需要帮助',
    title: '需要帮助吗？',
    message:
      '如果你感到难过、害怕，或者有人伤害你，这不是你的错。\n\n请告诉一位你信任的大人，比如老师或家人。如果对方没有认真听，就再告诉另一位。\n\n遇到危险时，先到安全的地方，再马上求助。',
  },
  helplines: {
    heading: '你也可以打电话求助',
    call: '拨打 {{number}}',
    spoken: '{{title}}。{{description}}。请拨打 {{digits}}。',
    callFailed: '这台设备不能打电话。请用任何一部电话拨打 {{number}}。',
    purposes: {
      children: { title: '青少年热线', description: '大大小小的烦恼都可以说' },
      crisis: { title: '心理援助热线', description: '非常难过或绝望的时候' },
      abuse: { title: '儿童保护热线', description: '有人伤害你的时候' },
      emergency: { title: '紧急电话', description: '有人正遇到危险的时候' },
      police: { title: '报警电话', description: '有人正遇到危险的时候' },
      ambulance: { title: '急救电话', description: '有人受重伤或得急病的时候' },
    },
  },
};
