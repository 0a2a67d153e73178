export const onboarding = {
  welcome: {
    tagline: 'Big answers for curious kids',
    safety: { title: 'Four safety checks', description: 'Before your child sees any reply.' },
    privacy: { title: 'Private by design', description: 'No ads, no tracking, no data sharing.' },
    accuracy: {
      title: 'Best explored together',
      description: 'Answers come from AI and can be wrong, so stay close by.',
    },
    start: 'I’m a grown-up. Let’s start',
  },
  nickname: {
    title: 'What’s your child’s name?',
    description: 'A first name or a nickname is enough. It never leaves this device.',
  },
  age: {
    title: 'How old is your child?',
    namedTitle: 'How old is {{nickname}}?',
    description: 'Lolo matches every answer to this age. You can change it later.',
  },
  passcode: {
    title: 'Create a parent passcode',
    keep: 'Keep the passcode I chose',
  },
  phrase: {
    title: 'Your recovery phrase',
    description: 'These 12 words reset a forgotten passcode. You won’t see them again after setup.',
    advice: 'Write them on paper, in order, and keep it where your child won’t find it.',
    next: 'I wrote them down',
  },
  confirmation: {
    title: 'Check your copy',
    description: 'Type these 3 words from the phrase you wrote down.',
    label: 'Word {{position}}',
    empty: 'Type word {{position}} of your phrase.',
    mismatch: 'That isn’t word {{position}}. Check your copy.',
    showPhrase: 'See the words again',
  },
  microphone: {
    title: 'One last thing',
    description: 'Children who don’t type yet can ask out loud. This is optional.',
    cardTitle: 'Voice questions',
    privacy: 'Speech turns into text on this device. No recording is saved or sent.',
    enable: 'Set up microphone',
    granted: 'The microphone is on',
    denied:
      'The microphone is off. Typing always works, and you can turn it on later in the device’s settings.',
  },
  welcomeWeek: {
    title: 'Welcome Week',
    description:
      '{{welcomeLimit}} free messages a day for 7 days, then {{freeLimit}} a day. Nothing to cancel.',
  },
  parentAreaHint: 'Tap the lock on Home to see every question and change settings.',
  finish: 'Finish setup',
  saveFailed: 'Setup couldn’t be saved. Free some storage space and try again.',
};
