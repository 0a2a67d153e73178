import type { Language } from '@/domain/enums';
import type { TextRange } from '@/domain/segmentation';

export interface SpeechRequest {
  text: string;
  language: Language;
  /** 1 is the voice's normal speed. */
  rate: number;
  /** Receives the range of `text` being spoken. Some engines never call it. */
  onWord: (range: TextRange) => void;
}

/** `ended` covers a stop too. */
export type SpeechOutcome = 'ended' | 'noVoice' | 'failed';

export interface SpeechService {
  /** Stops any current utterance, then speaks. Resolves when the utterance ends. */
  speak(request: SpeechRequest): Promise<SpeechOutcome>;
  stop(): Promise<void>;
}
