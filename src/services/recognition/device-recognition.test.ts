import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { readFileSync } from 'node:fs';

import { createDeviceRecognition } from './device-recognition';

jest.mock('expo-speech-recognition', () => {
  const emitter = new (jest.requireActual('node:events').EventEmitter)();
  return {
    ExpoSpeechRecognitionModule: {
      emit: (name, event) => emitter.emit(name, event),
      addListener(name, listener) {
        emitter.on(name, listener);
        return { remove: () => emitter.off(name, listener) };
      },
      getSupportedLocales: jest.fn(),
      start: jest.fn(),
      abort: () => emitter.emit('end'),
    },
  };
});

function setLocales(installedLocales, locales = installedLocales) {
  recognizer.getSupportedLocales.mockResolvedValue({ installedLocales, locales });
}

function listen({ language = 'en', signal = new AbortController().signal, onTranscript } = {}) {
  return createDeviceRecognition().listen({ language, signal, onTranscript });
}

function emitOnStart(name, event) {
  recognizer.start.mockImplementation(() => {
    recognizer.emit(name, event);
    recognizer.emit('end');
  });
}

beforeEach(() => {
  setLocales(['en-US', 'cmn-Hans-CN']);
  recognizer.start.mockReset().mockImplementation(() => recognizer.emit('end'));
});

it('requires on-device recognition, in an installed locale', async () => {
  await listen({ language: 'zh' });

  expect(recognizer.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: 'cmn-Hans-CN', requiresOnDeviceRecognition: true })
  );
});

it('never records without an installed locale', async () => {
  setLocales([], ['en-US']);

  expect(await listen()).toBe('unsupported');
  expect(recognizer.start).not.toHaveBeenCalled();
});

it.each([
  ['available', ['es-ES'], ['es-ES']],
  ['modelMissing', [], ['es-US']],
  ['unsupported', [], []],
])('reports %s for installed %j of %j', async (expected, installedLocales, locales) => {
  setLocales(installedLocales, locales);

  expect(await createDeviceRecognition().getAvailability('es')).toBe(expected);
});

it('passes on the transcript', async () => {
  const onTranscript = jest.fn();
  emitOnStart('result', { results: [{ transcript: 'Why is' }] });

  await listen({ onTranscript });

  expect(onTranscript).toHaveBeenCalledWith('Why is');
});

it.each([
  ['no-speech', 'ended'],
  ['language-not-supported', 'unsupported'],
  ['audio-capture', 'failed'],
])('maps the error %s to %s', async (error, expected) => {
  emitOnStart('error', { error });

  expect(await listen()).toBe(expected);
});

it('reports unsupported when iOS refuses the locale without an end event', async () => {
  recognizer.start.mockImplementation(() => recognizer.emit('error', { error: 'not-allowed' }));

  expect(await listen()).toBe('unsupported');
});

it('ends the recording on abort', async () => {
  const controller = new AbortController();
  recognizer.start.mockImplementation(() => controller.abort());

  expect(await listen({ signal: controller.signal })).toBe('ended');
});

it('has the patch that makes iOS fail instead of sending audio to Apple', () => {
  const path = 'node_modules/expo-speech-recognition/ios/ExpoSpeechRecognizer.swift';

  expect(readFileSync(path, 'utf8')).toContain(
    'guard recognizer?.supportsOnDeviceRecognition == true else'
  );
});
