import type { Language } from '@/domain/enums';
import type {
  RecognitionAvailability,
  RecognitionOutcome,
  RecognitionRequest,
  RecognitionService,
} from '@/services/recognition/recognition-service';

import { FakePermission } from './fake-permission';

const WORD_INTERVAL_MS = 250;

export class FakeRecognition extends FakePermission implements RecognitionService {
  availability: RecognitionAvailability = 'available';
  /** The words that the fake hears, one after another. */
  words: Record<Language, string[]> = {
    en: ['Why ', 'is ', 'the ', 'sky ', 'blue?'],
    es: ['¿Por ', 'qué ', 'el ', 'cielo ', 'es ', 'azul?'],
    zh: ['天空', '为什么', '是', '蓝色的？'],
  };

  async getAvailability(): Promise<RecognitionAvailability> {
    return this.availability;
  }

  async downloadModel(): Promise<void> {
    this.availability = 'available';
  }

  async listen({
    language,
    onTranscript,
    signal,
  }: RecognitionRequest): Promise<RecognitionOutcome> {
    let transcript = '';
    for (const word of this.words[language]) {
      await new Promise((resolve) => setTimeout(resolve, WORD_INTERVAL_MS));
      if (signal.aborted) {
        break;
      }
      transcript += word;
      onTranscript(transcript);
    }
    return 'ended';
  }
}
