export const voice = {
  title: '用语音提问',
  listening: '洛洛在听……',
  heard: '洛洛听到的是：',
  prompt: '说出你的问题吧',
  retry: '重新说',
  send: '发送',
  typeInstead: '改用打字',
  tooLong: '问题有点长！试着说短一点吧。',
  offline: '没有网络连接，恢复后就能发送。',
  downloadStarted: '已开始下载，过几分钟再试试麦克风吧。',
  notices: {
    ended: {
      title: '洛洛没有听到声音',
      message: '点一下绿色按钮，再说大声一点吧。',
    },
    failed: {
      title: '麦克风没有正常工作',
      message: '点一下绿色按钮，再试一次吧。',
    },
    modelMissing: {
      title: '这种语言需要先下载',
      message: '请大人帮忙下载，这样你的声音就只会留在这台设备上。',
    },
    unsupported: {
      title: '这里不能用语音',
      message: '这台设备不能自己识别这种语言，而洛洛绝不会把你的声音发送出去。你可以打字提问。',
    },
  },
  permission: {
    openSettings: '打开设置',
    microphone: {
      title: '洛洛需要使用麦克风',
      undetermined: '请大人打开麦克风，你就能用说话来提问。你的声音只会留在这台设备上。',
      denied: '麦克风已关闭，洛洛听不到你的问题。大人可以在系统设置里打开它。',
    },
    camera: {
      title: '洛洛需要使用相机',
      undetermined: '请大人打开相机，你就能拍下看到的东西来提问。',
      denied: '相机已关闭，现在不能拍照。大人可以在系统设置里打开它。',
    },
  },
};
