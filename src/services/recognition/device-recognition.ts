import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';

import type { Language } from '@/domain/enums';

import { toPermissionState } from '../permission';
import type {
  RecognitionOutcome,
  RecognitionRequest,
  RecognitionService,
} from './recognition-service';

/** In order of preference. Android names Mandarin `cmn-Hans-CN`, and iOS `zh-CN`. */
const LOCALES: Record<Language, string[]> = {
  en: ['en-US', 'en-GB', 'en-AU', 'en-CA', 'en-IN'],
  es: ['es-MX', 'es-US', 'es-ES'],
  zh: ['zh-CN', 'cmn-Hans-CN'],
};

/** How the patched iOS module refuses a locale without on-device support. No `end` follows it. */
const IOS_UNSUPPORTED_ERROR = 'not-allowed';

const OUTCOMES_BY_ERROR: Partial<Record<string, RecognitionOutcome>> = {
  aborted: 'ended',
  'no-speech': 'ended',
  'speech-timeout': 'ended',
  'language-not-supported': 'unsupported',
  'service-not-allowed': 'unsupported',
  [IOS_UNSUPPORTED_ERROR]: 'unsupported',
};

/** Both lists are empty below Android 13, where on-device recognition is only a hint. */
async function findLocales(
  language: Language
): Promise<{ installed?: string; supported?: string }> {
  const { locales, installedLocales } = await recognizer.getSupportedLocales({});
  return {
    installed: LOCALES[language].find((locale) => installedLocales.includes(locale)),
    supported: LOCALES[language].find((locale) => locales.includes(locale)),
  };
}

function recognizeSpeech(
  locale: string,
  { onTranscript, signal }: RecognitionRequest
): Promise<RecognitionOutcome> {
  return new Promise((resolve) => {
    let outcome: RecognitionOutcome = 'ended';
    const abort = (): void => recognizer.abort();
    const subscriptions = [
      recognizer.addListener('result', ({ results }) => onTranscript(results[0]?.transcript ?? '')),
      recognizer.addListener('error', ({ error }) => {
        outcome = OUTCOMES_BY_ERROR[error] ?? 'failed';
        if (error === IOS_UNSUPPORTED_ERROR) {
          finish();
        }
      }),
      recognizer.addListener('end', finish),
    ];

    function finish(): void {
      subscriptions.forEach((subscription) => subscription.remove());
      signal.removeEventListener('abort', abort);
      resolve(outcome);
    }

    signal.addEventListener('abort', abort);
    recognizer.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      interimResults: true,
      addsPunctuation: true,
    });
  });
}

export function createDeviceRecognition(): RecognitionService {
  // The native events name no session, so a session starts only after the previous one has ended.
  let previousSession: Promise<unknown> = Promise.resolve();

  async function startSession(request: RecognitionRequest): Promise<RecognitionOutcome> {
    const { installed } = await findLocales(request.language);
    if (installed === undefined) {
      return 'unsupported';
    }
    return request.signal.aborted ? 'ended' : recognizeSpeech(installed, request);
  }

  return {
    // On-device recognition needs the microphone only, not iOS's speech permission.
    getPermission: () => recognizer.getMicrophonePermissionsAsync().then(toPermissionState),
    requestPermission: () => recognizer.requestMicrophonePermissionsAsync().then(toPermissionState),
    async getAvailability(language) {
      const { installed, supported } = await findLocales(language);
      if (installed !== undefined) {
        return 'available';
      }
      return supported === undefined ? 'unsupported' : 'modelMissing';
    },
    async downloadModel(language) {
      const { supported } = await findLocales(language);
      if (supported === undefined) {
        throw new Error(`No on-device speech model exists for language ${language}`);
      }
      await recognizer.androidTriggerOfflineModelDownload({ locale: supported });
    },
    listen(request) {
      const session = previousSession
        .then(() => startSession(request))
        .catch(() => 'failed' as const);
      previousSession = session;
      return session;
    },
  };
}
