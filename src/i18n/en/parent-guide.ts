export const guide = {
  title: 'Parent Guide',
  showHelplines: 'See help numbers',
  notices: 'License texts',
  articles: {
    together: {
      title: 'Using it together',
      summary: 'Askolotl works best with you nearby.',
      points: {
        guess: {
          title: 'Guess first',
          body: 'Before sending a question, ask “What do you think?” Then compare your ideas with the answer.',
        },
        explain: {
          title: 'Let your child teach you',
          body: 'Explaining an answer or a new word out loud helps it stick. The Question of the Day makes a good dinner topic.',
        },
        program: {
          title: 'Say what Lolo is',
          body: 'Lolo is an AI, not a person or a friend. It has no feelings and keeps no secrets.',
        },
        history: {
          title: 'Be open about the history',
          body: 'The app tells your child that you can see their questions, even from deleted chats. Use them to start conversations, never to scold.',
        },
      },
      note: {
        title: 'Answers can be wrong',
        body: 'Every answer is written by AI and can sound sure while being mistaken. Check anything important, and never rely on it for health or safety.',
      },
    },
    safety: {
      title: 'The four safety checks',
      summary: 'What they do in all three languages, and what they can miss.',
      points: {
        keywords: {
          title: 'A word filter on this device',
          body: 'It stops unsuitable words, phone numbers, email addresses and street addresses before anything is sent. It can miss new slang, names and unusual spellings.',
        },
        classifier: {
          title: 'An AI age check',
          body: 'It reviews each question for your child’s age, then the answer before it is shown. Honest questions about bodies, illness, war or death are answered gently. It can misjudge either way.',
        },
        instructions: {
          title: 'Answers written for the age',
          body: 'The AI is told how long, how simple and how careful to be, and gives no links. It may not always follow those instructions.',
        },
        images: {
          title: 'Screening of every image',
          body: 'Each photo and picture is checked before it appears, and hidden if it fails. Automatic screening can overlook details.',
        },
      },
      note: {
        title: 'No filter is perfect',
        body: 'When a check can’t run, nothing is shown. If something slips through, the flag button under the answer hides it and marks it for you. Blocked questions don’t use up daily messages.',
      },
    },
    privacy: {
      title: 'What leaves this device',
      summary: 'No accounts, no ads, no tracking and no data sharing.',
      points: {
        sent: {
          title: 'Sent to our server to be answered, and not stored',
          body: 'The question or photo, the age bracket, a short AI-written summary of the chat, and a looked-up word with its sentence.',
        },
        kept: {
          title: 'Kept for 14 days',
          body: 'A random install number with a daily count.',
        },
        local: {
          title: 'Only on this device',
          body: 'History and the nickname stay on the device and out of cloud backups.',
        },
        voice: {
          title: 'Voice',
          body: 'Speech is recognized on the device. No audio is saved or sent.',
        },
        reports: {
          title: 'Reported answers',
          body: 'A report sends only a reason, the chat mode, the language and the age bracket, never any text. The install number goes with it to limit repeats, and is not logged.',
        },
        pictures: {
          title: 'Pictures',
          body: 'Our server fetches them from Wikipedia, which sees only an article title. This device never contacts Wikipedia.',
        },
        purchases: {
          title: 'Purchases',
          body: 'The App Store or Google Play handles them, and we never see your payment details. On Android, Play Billing sends its own diagnostics to Google.',
        },
      },
      note: {
        title: 'You stay in control',
        body: 'A card or a monthly report leaves the device only through the share sheet. Reset all erases the profile, the history and every photo.',
      },
    },
    support: {
      title: 'After a support reply',
      summary: 'What to do if your child writes about self-harm, abuse, bullying or an emergency.',
      points: {
        danger: {
          title: 'Check that they are safe now',
          body: 'If anyone is in danger, call your emergency number and stay with your child.',
        },
        listen: {
          title: 'Listen calmly',
          body: 'Choose a private moment and ask an open question, such as “What’s been going on?” Asking about self-harm directly does not put the idea in a child’s head.',
        },
        reassure: {
          title: 'Believe and reassure',
          body: 'Say that it is not their fault, that they are not in trouble and that telling was right. Don’t promise to keep it secret.',
        },
        help: {
          title: 'Get help',
          body: 'Talk to your child’s doctor, a school counselor or a helpline. If you suspect abuse, contact child protection or the police instead of confronting anyone.',
        },
        followUp: {
          title: 'Check in again',
          body: 'One talk is rarely enough, even if the message turns out to be a false alarm.',
        },
      },
      note: {
        title: 'Nobody else is alerted',
        body: 'Your child sees a fixed, caring message that points to a trusted grown-up and, in supported regions, a helpline. Askolotl is not an emergency service, and it can miss signs of distress.',
      },
    },
    plans: {
      title: 'Free and Premium',
      summary: 'Every plan has the same safety checks.',
      points: {
        free: {
          title: 'Free',
          body: '{{freeMessages}} messages a day and {{freeThreads}} chats, with every tutor, adventure, quiz and badge. The count restarts at midnight.',
        },
        welcome: {
          title: 'Welcome Week',
          body: '{{welcomeMessages}} free messages a day for the first 7 days.',
        },
        premium: {
          title: 'Premium',
          body: 'Unlimited messages, {{premiumThreads}} chats, a stronger AI model, pictures in replies, photo questions and every bubble color.',
        },
      },
      note: {
        title: 'If Premium ends',
        body: 'Nothing is deleted: extra chats become read-only. Cancel in your store account’s subscription settings, since Reset all and deleting the app don’t cancel it.',
      },
    },
    licenses: {
      title: 'Licenses',
      summary: 'The open-source work behind Askolotl.',
      points: {
        nunito: {
          title: 'Nunito typeface',
          body: '© 2014 The Nunito Project Authors. SIL Open Font License, Version 1.1.',
        },
        fluentEmoji: {
          title: 'Fluent Emoji illustrations',
          body: '© Microsoft Corporation. MIT License.',
        },
        lucide: {
          title: 'Lucide icons',
          body: '© Lucide Icons and Contributors. ISC License. Icons derived from Feather: © Cole Bemis, MIT License.',
        },
        libraries: {
          title: 'Open-source libraries',
          body: '© their authors. The license texts below cover them, the typeface, the illustrations and the icons.',
        },
      },
      note: {
        title: 'Pictures from Wikipedia',
        body: 'Each picture belongs to its author and is used under the license named in the credit below it.',
      },
    },
  },
};
