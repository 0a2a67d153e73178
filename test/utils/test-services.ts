import { FakeBilling } from '@dev/fakes/fake-billing';
import { FakeCamera } from '@dev/fakes/fake-camera';
import { FakeRecognition } from '@dev/fakes/fake-recognition';
import { createFakeImageStore, createFakeSecureStore } from '@dev/fakes/fake-stores';

import { openMemoryConnection } from './memory-connection';
import { API_URL } from '../msw/handlers';

function createFakeNetwork() {
  const listeners = new Set();
  let isConnected = true;
  return {
    isConnected: () => isConnected,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setConnected(value) {
      isConnected = value;
      listeners.forEach((listener) => listener());
    },
  };
}

/** An utterance lasts until `stop` or the next `speak`. */
function createFakeSpeech() {
  let endUtterance = () => {};
  return {
    speak: jest.fn(() => {
      endUtterance();
      return new Promise((resolve) => (endUtterance = () => resolve('ended')));
    }),
    stop: jest.fn(async () => endUtterance()),
  };
}

/** Returns one device's services. Its stored data lasts across `restartApp`. */
export async function createTestServices() {
  const connection = await openMemoryConnection();
  const secureValues = {};
  const imageFiles = {};
  return {
    apiUrl: API_URL,
    openConnection: async () => connection,
    billing: new FakeBilling(),
    camera: new FakeCamera(),
    images: createFakeImageStore(imageFiles),
    linking: { openSystemSettings: jest.fn(async () => {}), openUrl: jest.fn(async () => {}) },
    network: createFakeNetwork(),
    recognition: new FakeRecognition(),
    secureStore: createFakeSecureStore(secureValues),
    sharing: { shareView: jest.fn(async () => {}) },
    speech: createFakeSpeech(),
    // What the device holds, for assertions.
    connection,
    secureValues,
    imageFiles,
  };
}
