import { getAvailableVoicesAsync, speak } from 'expo-speech';

import { createDeviceSpeech } from './device-speech';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn((_, options) => options.onDone()),
  stop: async () => {},
}));

const request = { text: '你好', language: 'zh', rate: 1, onWord: () => {} };
const localVoice = { identifier: 'cmn-cn-x-ccc-local', language: 'zh-CN' };
const networkVoice = { identifier: 'cmn-cn-x-ccc-network', language: 'zh-CN' };

beforeEach(() => speak.mockClear());

it('speaks with a local voice and a language tag without a region', async () => {
  getAvailableVoicesAsync.mockResolvedValue([networkVoice, localVoice]);

  await createDeviceSpeech().speak(request);

  expect(speak.mock.lastCall[1]).toMatchObject({ voice: localVoice.identifier, language: 'zh' });
});

it.each([
  ['a network voice', networkVoice],
  ['a Cantonese voice', { identifier: 'sinji', language: 'zh-HK' }],
  ["another language's voice", { identifier: 'samantha', language: 'en-US' }],
])('reports noVoice instead of using %s', async (_, voice) => {
  getAvailableVoicesAsync.mockResolvedValue([voice]);

  expect(await createDeviceSpeech().speak(request)).toBe('noVoice');
});

it("prefers the accent of the device's region", async () => {
  getAvailableVoicesAsync.mockResolvedValue([
    { identifier: 'mexico', language: 'es-MX' },
    { identifier: 'united-states', language: 'es-US' },
  ]);

  await createDeviceSpeech().speak({ ...request, language: 'es' });

  expect(speak.mock.lastCall[1].voice).toBe('united-states');
});

it('stays silent when stopped before the utterance starts', async () => {
  getAvailableVoicesAsync.mockResolvedValue([localVoice]);
  const speech = createDeviceSpeech();

  await Promise.all([speech.speak(request), speech.stop()]);

  expect(speak).not.toHaveBeenCalled();
});
