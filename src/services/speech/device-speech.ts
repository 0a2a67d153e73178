import { getLocales } from 'expo-localization';
import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';

import { selectVoice } from './select-voice';
import type { SpeechOutcome, SpeechRequest, SpeechService } from './speech-service';

export function createDeviceSpeech(): SpeechService {
  // Increases with each call, so that a stop also cancels an utterance that has not started yet.
  let requestCount = 0;

  async function speakText({
    text,
    language,
    rate,
    onWord,
  }: SpeechRequest): Promise<SpeechOutcome> {
    const requestNumber = ++requestCount;
    await stop();
    const voice = selectVoice(
      await getAvailableVoicesAsync(),
      language,
      getLocales()[0].regionCode
    );
    if (requestNumber !== requestCount) {
      return 'ended';
    }
    if (!voice) {
      return 'noVoice';
    }
    return new Promise((resolve) => {
      speak(text, {
        // Android misreads a tag with a region, such as zh-CN; the voice carries the region.
        language,
        voice: voice.identifier,
        rate,
        // iOS then plays at full volume after the microphone, and with the silent switch on.
        useApplicationAudioSession: false,
        onBoundary: ({ charIndex, charLength }: { charIndex: number; charLength: number }) =>
          onWord({ start: charIndex, end: charIndex + charLength }),
        onDone: () => resolve('ended'),
        onStopped: () => resolve('ended'),
        onError: () => resolve(requestNumber === requestCount ? 'failed' : 'ended'),
      });
    });
  }

  return {
    speak: (request) => speakText(request).catch(() => 'failed'),
    stop() {
      requestCount += 1;
      return stop();
    },
  };
}
