import { openDeviceConnection } from '@/database/device-connection';
import { deviceLinking } from '@/services/linking/device-linking';
import { createDeviceNetwork } from '@/services/network/device-network';
import type { Services } from '@/services/services';
import { createDeviceSpeech } from '@/services/speech/device-speech';

import { browserSharing } from './fakes/browser-sharing';
import { FakeBilling } from './fakes/fake-billing';
import { FakeCamera } from './fakes/fake-camera';
import { FakeRecognition } from './fakes/fake-recognition';
import { createFakeImageStore, createFakeSecureStore } from './fakes/fake-stores';

export const fakeBilling = new FakeBilling();
export const fakeCamera = new FakeCamera();
export const fakeRecognition = new FakeRecognition();

export function createDevServices(): Services {
  return {
    apiUrl: `http://${location.hostname}:8000`,
    openConnection: openDeviceConnection,
    billing: fakeBilling,
    camera: fakeCamera,
    images: createFakeImageStore(localStorage),
    linking: deviceLinking,
    network: createDeviceNetwork(),
    recognition: fakeRecognition,
    secureStore: createFakeSecureStore(localStorage),
    sharing: browserSharing,
    speech: createDeviceSpeech(),
  };
}
