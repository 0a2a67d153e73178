export const safety = {
  redirects: {
    unsuitable:
      'That one is best to talk about with a grown-up you trust. Shall we explore something else?',
    personalInfo:
      'Let’s keep private things private, like your address, phone number and full name. You can ask again without them!',
    photo: 'I can’t talk about that photo. Try one of a plant, an animal or something you found!',
    support:
      'Thank you for telling me. It is not your fault.\n\nI’m an AI, so please tell a grown-up you trust now, like a teacher or someone in your family. If they don’t listen, tell another one.\n\nIn danger? Go somewhere safe and call for help.',
  },
  support: {
    open: 'I need help',
    title: 'Need help?',
    message:
      'If you feel sad or scared, or someone is hurting you, it is not your fault.\n\nTell a grown-up you trust, like a teacher or someone in your family. If they don’t listen, tell another one.\n\nIn danger? Go somewhere safe and call for help.',
  },
  helplines: {
    heading: 'You can call a real person',
    call: 'Call {{number}}',
    spoken: '{{title}}. {{description}}. Call {{digits}}.',
    callFailed: 'This device can’t make calls. Dial {{number}} on any phone.',
    purposes: {
      children: { title: 'Helpline for kids', description: 'For any worry, big or small' },
      crisis: { title: 'Someone to talk to', description: 'When you feel very sad or hopeless' },
      abuse: { title: 'Helpline for kids', description: 'When someone is hurting you' },
      emergency: { title: 'Emergency', description: 'When someone is in danger right now' },
      police: { title: 'Police', description: 'When someone is in danger right now' },
      ambulance: { title: 'Ambulance', description: 'When someone is badly hurt or sick' },
    },
  },
};
