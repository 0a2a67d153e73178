import { openDeviceConnection } from '@/database/device-connection';
import { deviceCamera } from '@/services/camera/device-camera';
import { createDeviceImages } from '@/services/images/device-images';
import { deviceLinking } from '@/services/linking/device-linking';
import { createDeviceNetwork } from '@/services/network/device-network';
import type { RecognitionService } from '@/services/recognition/recognition-service';
import { deviceSecureStore } from '@/services/secure-store/device-secure-store';
import type { Services } from '@/services/services';
import { deviceSharing } from '@/services/sharing/device-sharing';
import { createDeviceSpeech } from '@/services/speech/device-speech';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { browserSharing } from './fakes/browser-sharing';
import { FakeBilling } from './fakes/fake-billing';
import { FakeCamera } from './fakes/fake-camera';
import { FakeRecognition } from './fakes/fake-recognition';
import { createFakeImageStore, createFakeSecureStore } from './fakes/fake-stores';

const DEV_SERVER_PORT = 8000;

type PlatformServices = Omit<
  Services,
  'billing' | 'linking' | 'network' | 'openConnection' | 'speech'
>;

export const fakeBilling = new FakeBilling();
export const fakeCamera = new FakeCamera();
export const fakeRecognition = new FakeRecognition();

function createBrowserServices(): PlatformServices {
  return {
    apiUrl: `http://${location.hostname}:${DEV_SERVER_PORT}`,
    camera: fakeCamera,
    images: createFakeImageStore(localStorage),
    recognition: fakeRecognition,
    secureStore: createFakeSecureStore(localStorage),
    sharing: browserSharing,
  };
}

function loadDeviceRecognition(): RecognitionService {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws on import in Expo Go
  return require('@/services/recognition/device-recognition').createDeviceRecognition();
}

function createPhoneServices(): PlatformServices {
  // The server runs on the computer that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return {
    apiUrl: `http://${hostname}:${DEV_SERVER_PORT}`,
    camera: deviceCamera,
    images: createDeviceImages(),
    recognition: isRunningInExpoGo() ? fakeRecognition : loadDeviceRecognition(),
    secureStore: deviceSecureStore,
    sharing: deviceSharing,
  };
}

export function createDevServices(): Services {
  return {
    openConnection: openDeviceConnection,
    billing: fakeBilling,
    linking: deviceLinking,
    network: createDeviceNetwork(),
    speech: createDeviceSpeech(),
    ...(Platform.OS === 'web' ? createBrowserServices() : createPhoneServices()),
  };
}
