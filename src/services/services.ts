import type { SqlConnection } from '@/database/connection';
import { createRequiredContext } from '@/state/required-context';

import type { BillingService } from './billing/billing-service';
import type { CameraService } from './camera/camera-service';
import type { ImageStore } from './images/image-store';
import type { LinkingService } from './linking/linking-service';
import type { NetworkService } from './network/network-service';
import type { RecognitionService } from './recognition/recognition-service';
import type { SecureStore } from './secure-store/secure-store';
import type { SharingService } from './sharing/sharing-service';
import type { SpeechService } from './speech/speech-service';

/** Everything outside the app's own code. An entry point supplies the implementations. */
export interface Services {
  apiUrl: string;
  openConnection: () => Promise<SqlConnection>;
  billing: BillingService;
  camera: CameraService;
  images: ImageStore;
  linking: LinkingService;
  network: NetworkService;
  recognition: RecognitionService;
  secureStore: SecureStore;
  sharing: SharingService;
  speech: SpeechService;
}

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
