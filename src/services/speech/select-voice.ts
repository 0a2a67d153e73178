import type { Voice } from 'expo-speech';

import type { Language } from '@/domain/enums';

const DEFAULT_REGIONS: Record<Language, string> = { en: 'US', es: 'MX', zh: 'CN' };

/** Android's network voices send the text to the engine's vendor. */
const NETWORK_VOICE_PATTERN = /network/i;
/** iOS lists sound effects and robotic voices beside the natural ones. */
const NOVELTY_VOICE_PATTERN = /speech\.synthesis\.voice|eloquence/;
const CANTONESE_TAG = 'zh-HK';

/** Returns an on-device voice for `language`, in the accent of `regionCode` when there is one. */
export function selectVoice(
  voices: Voice[],
  language: Language,
  regionCode: string | null
): Voice | undefined {
  const candidates = voices.filter(
    (voice) =>
      voice.language.split('-')[0] === language &&
      voice.language !== CANTONESE_TAG &&
      !NETWORK_VOICE_PATTERN.test(voice.identifier) &&
      !NOVELTY_VOICE_PATTERN.test(voice.identifier)
  );
  const findByRegion = (region: string | null): Voice | undefined =>
    candidates.find((voice) => voice.language === `${language}-${region}`);
  return findByRegion(regionCode) ?? findByRegion(DEFAULT_REGIONS[language]) ?? candidates[0];
}
