import { openDeviceConnection } from '@/database/device-connection';
import { createDeviceBilling } from '@/services/billing/device-billing';
import { deviceCamera } from '@/services/camera/device-camera';
import { createDeviceImages } from '@/services/images/device-images';
import { deviceLinking } from '@/services/linking/device-linking';
import { createDeviceNetwork } from '@/services/network/device-network';
import { createDeviceRecognition } from '@/services/recognition/device-recognition';
import { deviceSecureStore } from '@/services/secure-store/device-secure-store';
import { deviceSharing } from '@/services/sharing/device-sharing';
import { createDeviceSpeech } from '@/services/speech/device-speech';
import { registerApp } from '@/shell/register-app';

registerApp({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  openConnection: openDeviceConnection,
  billing: createDeviceBilling(),
  camera: deviceCamera,
  images: createDeviceImages(),
  linking: deviceLinking,
  network: createDeviceNetwork(),
  recognition: createDeviceRecognition(),
  secureStore: deviceSecureStore,
  sharing: deviceSharing,
  speech: createDeviceSpeech(),
});
