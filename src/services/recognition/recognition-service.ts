import type { Language } from '@/domain/enums';

import type { PermissionService } from '../permission';

/** `modelMissing` means that `downloadModel` can make the language available. */
export type RecognitionAvailability = 'available' | 'modelMissing' | 'unsupported';

export interface RecognitionRequest {
  language: Language;
  /** Receives the whole transcript so far. */
  onTranscript: (transcript: string) => void;
  /** Aborting ends the recording at once. */
  signal: AbortSignal;
}

/** `ended` covers silence and an abort too. `unsupported` means no on-device recognition. */
export type RecognitionOutcome = 'ended' | 'unsupported' | 'failed';

/** Speech to text, on the device only. */
export interface RecognitionService extends PermissionService {
  getAvailability(language: Language): Promise<RecognitionAvailability>;
  downloadModel(language: Language): Promise<void>;
  /** Resolves when the child stops speaking. */
  listen(request: RecognitionRequest): Promise<RecognitionOutcome>;
}
