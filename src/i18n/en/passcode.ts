export const passcode = {
  keypad: {
    deleteDigit: 'Delete digit',
    progress: '{{current}} of {{total}} digits entered',
  },
  gate: {
    title: 'Grown-ups only',
    instruction: 'Enter your 4-digit passcode',
    reasons: {
      threadLimit: 'Your chat list is full. Ask a grown-up for more room.',
      premiumFeature: 'Ask a grown-up about this feature.',
      share: 'Ask a grown-up before you share.',
      permission: 'Ask a grown-up to turn this on.',
    },
    wrongPasscode_one: 'Wrong passcode. {{count}} try left.',
    wrongPasscode_other: 'Wrong passcode. {{count}} tries left.',
    lockedOut: 'Too many wrong tries',
    countdown: 'Try again in {{time}}',
    forgot: 'Forgot?',
    deleteThread: 'Delete a chat instead',
    missingTitle: 'This device has no saved passcode',
  },
  create: {
    instruction: 'Pick 4 digits that your child won’t guess',
    repeatTitle: 'Enter it again',
    repeatInstruction: 'Type the same 4 digits to confirm',
    mismatch: 'Those didn’t match. Start again.',
    startOver: 'Start over',
  },
  change: {
    title: 'Change passcode',
    heading: 'New passcode',
    saved: 'Passcode changed. Your recovery phrase stays the same.',
  },
  recovery: {
    title: 'Forgot your passcode?',
    description:
      'Type the 12 words you wrote down during setup, in order. Capitals, accents and commas don’t matter.',
    label: 'Recovery phrase',
    counter: '{{current}} of {{total}} words',
    errors: {
      wordCount_one: 'That’s {{count}} word. The phrase has 12.',
      wordCount_other: 'That’s {{count}} words. The phrase has 12.',
      unknownWord: 'Word {{position}} isn’t a recovery word. Check its spelling.',
      mismatch: 'That isn’t the phrase for this device. Check each word and their order.',
    },
    bothLostTitle: 'Lost the phrase too?',
  },
  reinstallAdvice:
    'There is no account, so nobody can unlock it for you. Delete Askolotl and install it again. That erases the chats, words and badges on this device. Premium stays with your store account.',
};
