export const adventures = {
  title: 'Adventures',
  resume: 'Keep going · Step {{step}} of {{stepCount}}',
  offline: 'A new adventure needs the internet. You can start one when you’re back online.',
  topic: {
    title: 'My own topic',
    placeholder: 'A city run by robots…',
    shortPlaceholder: 'Robots…',
    submit: 'Go',
    tooLong: 'That’s a bit long. Keep it to {{limit}} characters.',
  },
};
