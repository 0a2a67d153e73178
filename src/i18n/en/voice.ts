export const voice = {
  title: 'Ask with your voice',
  listening: 'Lolo is listening…',
  heard: 'Lolo heard:',
  prompt: 'Say your question',
  retry: 'Say it again',
  send: 'Send',
  typeInstead: 'Type instead',
  tooLong: 'That’s a long one! Try a shorter question.',
  offline: 'No connection. You can send this when it’s back.',
  downloadStarted: 'The download has started. Try the microphone again in a few minutes.',
  notices: {
    ended: {
      title: 'Lolo didn’t hear anything',
      message: 'Tap the green button and speak a little louder.',
    },
    failed: {
      title: 'The microphone didn’t work',
      message: 'Tap the green button to try again.',
    },
    modelMissing: {
      title: 'This language needs a download',
      message: 'A grown-up can add it, so that your voice always stays on this device.',
    },
    unsupported: {
      title: 'Voice isn’t available here',
      message:
        'This device can’t understand this language by itself, and Lolo never sends your voice away. You can type instead.',
    },
  },
  permission: {
    openSettings: 'Open settings',
    microphone: {
      title: 'Lolo needs the microphone',
      undetermined:
        'A grown-up can turn it on so that you can ask out loud. Your voice stays on this device.',
      denied:
        'It’s turned off, so Lolo can’t hear your question. A grown-up can turn it on in the device’s settings.',
    },
    camera: {
      title: 'Lolo needs the camera',
      undetermined: 'A grown-up can turn it on so that you can ask about things you see.',
      denied:
        'It’s turned off, so you can’t take a photo. A grown-up can turn it on in the device’s settings.',
    },
  },
};
