export const guide = {
  title: '家长指南',
  showHelplines: '查看求助电话',
  notices: '许可证全文',
  articles: {
    together: {
      title: '和孩子一起使用',
      summary: '有你在身边，Askolotl 的效果最好。',
      points: {
        guess: {
          title: '先猜一猜',
          body: '发送问题之前，先问问孩子：“你觉得呢？”再把你们的想法和回答比一比。',
        },
        explain: {
          title: '让孩子当小老师',
          body: '把回答或新词语讲出来，会记得更牢。“每日一问”也是晚饭时的好话题。',
        },
        program: {
          title: '告诉孩子洛洛是什么',
          body: '洛洛是 AI，不是真人，也不是朋友。它没有感情，也不会替人保守秘密。',
        },
        history: {
          title: '坦诚地谈提问记录',
          body: '应用会告诉孩子，你能看到他们的问题，包括已删除对话里的。请用这些问题开启交流，而不是责备孩子。',
        },
      },
      note: {
        title: '回答可能有错',
        body: '每条回答都由 AI 生成，即使错了，语气也可能很肯定。重要的内容请再核实，涉及健康或安全时不要依赖它。',
      },
    },
    safety: {
      title: '四道安全检查',
      summary: '它们在三种语言中如何工作，又可能漏掉什么。',
      points: {
        keywords: {
          title: '设备上的关键词过滤',
          body: '在发送之前拦下不合适的词语、电话号码、电子邮箱和住址。新的网络用语、人名和特殊写法可能会被漏掉。',
        },
        classifier: {
          title: 'AI 适龄审核',
          body: '按孩子的年龄审核每个问题，并在显示前审核回答。关于身体、疾病、战争或死亡的真诚提问会得到温和的解答。审核可能过严，也可能过松。',
        },
        instructions: {
          title: '按年龄撰写回答',
          body: '我们会规定回答的长度、难度和分寸，回答中不含链接。AI 不一定每次都能完全遵守。',
        },
        images: {
          title: '审核每一张图片',
          body: '每张照片和图片在显示前都会经过检查，未通过的会被隐藏。自动审核可能会忽略细节。',
        },
      },
      note: {
        title: '没有完美的过滤',
        body: '检查无法进行时，不会显示任何内容。如果有遗漏，点回答下方的旗帜按钮就能隐藏它，并为你做好标记。被拦截的问题不占用每日次数。',
      },
    },
    privacy: {
      title: '哪些信息会离开设备',
      summary: '没有账户，没有广告，不追踪，也不共享数据。',
      points: {
        sent: {
          title: '为了回答而发送到我们的服务器，不会保存',
          body: '问题或照片、年龄段、一段由 AI 写的简短对话摘要，以及所查的词语和它所在的句子。',
        },
        kept: { title: '保存 14 天', body: '一个随机的安装编号及其每日次数。' },
        local: {
          title: '只在这台设备上',
          body: '提问记录和昵称只保存在设备上，不会进入云备份。',
        },
        voice: { title: '语音', body: '语音在设备上识别，录音不会被保存或发送。' },
        reports: {
          title: '举报回答',
          body: '举报只发送原因、对话模式、语言和年龄段，不含任何文字内容。安装编号会随之发送以限制重复提交，但不会写入日志。',
        },
        pictures: {
          title: '图片',
          body: '图片由我们的服务器从维基百科获取，维基百科只会看到条目标题。这台设备不会连接维基百科。',
        },
        purchases: {
          title: '购买',
          body: '购买由 App Store 或 Google Play 处理，我们看不到你的付款信息。在 Android 上，Google Play 结算服务会把它自己的诊断数据发送给 Google。',
        },
      },
      note: {
        title: '一切由你掌控',
        body: '卡片和月度报告只会通过系统分享菜单离开设备。“全部重置”会清除孩子的资料、提问记录和所有照片。',
      },
    },
    support: {
      title: '出现关怀回复之后',
      summary: '孩子提到自伤、虐待、欺凌或紧急情况时，该怎么做。',
      points: {
        danger: {
          title: '先确认孩子现在是安全的',
          body: '如果有人正处于危险中，请拨打紧急电话，并陪在孩子身边。',
        },
        listen: {
          title: '平静地倾听',
          body: '找个单独相处的时候，用开放的方式问：“最近发生了什么？”直接询问自伤的事，并不会让孩子因此产生这种念头。',
        },
        reassure: {
          title: '相信孩子，让孩子安心',
          body: '告诉孩子这不是他们的错，不会受到责备，说出来是对的。不要承诺保密。',
        },
        help: {
          title: '寻求帮助',
          body: '联系孩子的医生、学校心理老师或求助热线。如果怀疑孩子受到虐待，请联系未成年人保护机构或报警，不要自己去对质。',
        },
        followUp: {
          title: '过些天再聊聊',
          body: '即使这条消息只是虚惊一场，一次谈话通常也是不够的。',
        },
      },
      note: {
        title: '应用不会通知其他任何人',
        body: '孩子会看到一段固定的关怀文字，鼓励他们告诉信任的大人；在支持的地区还会显示求助热线。Askolotl 不是紧急救助服务，也可能漏掉求助信号。',
      },
    },
    plans: {
      title: '免费版与高级版',
      summary: '所有方案的安全检查都一样。',
      points: {
        free: {
          title: '免费版',
          body: '每天 {{freeMessages}} 条消息、{{freeThreads}} 个对话，所有小老师、探险、测验和徽章都能使用。次数在午夜重新计算。',
        },
        welcome: { title: '欢迎周', body: '前 7 天里，每天有 {{welcomeMessages}} 条免费消息。' },
        premium: {
          title: '高级版',
          body: '消息不限次数、{{premiumThreads}} 个对话、更强的 AI 模型、回答配图、拍照提问和全部气泡颜色。',
        },
      },
      note: {
        title: '高级版到期后',
        body: '不会删除任何内容，多出的对话会变为只读。如需取消，请前往应用商店账户的订阅设置；全部重置或卸载应用都不会取消订阅。',
      },
    },
    licenses: {
      title: '许可声明',
      summary: 'Askolotl 使用的开放作品。',
      points: {
        nunito: {
          title: 'Nunito 字体',
          body: '© 2014 The Nunito Project Authors。SIL 开源字体许可证 1.1 版。',
        },
        fluentEmoji: { title: 'Fluent Emoji 插图', body: '© Microsoft Corporation。MIT 许可证。' },
        lucide: {
          title: 'Lucide 图标',
          body: '© Lucide Icons and Contributors。ISC 许可证。源自 Feather 的图标：© Cole Bemis，MIT 许可证。',
        },
        libraries: {
          title: '开源软件库',
          body: '版权归各自的作者所有。下方的许可证全文（英文）也涵盖字体、插图和图标。',
        },
      },
      note: {
        title: '来自维基百科的图片',
        body: '每张图片归其作者所有，并按图片下方署名中注明的许可使用。',
      },
    },
  },
};
