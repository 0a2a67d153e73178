export const adventures = {
  title: 'Adventures',
  resume: 'Keep going · Step {{step}} of {{stepCount}}',
  offline: 'A new adventure needs the internet. You can start one when you’re back online.',
  topic: {
    title: 'My own topic',
    placeholder: 'A city run by robots…',
    submit: 'Go',
    length: '{{length}} / {{limit}}',
    tooLong: 'That’s a bit long. Keep it to {{limit}} characters.',
  },
};
