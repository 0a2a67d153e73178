import { createContext, use, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/domain/enums';
import type { TextRange } from '@/domain/segmentation';
import { createSessionStore } from '@/state/session-store';
import { showToast } from '@/state/toast';

import { useServices } from '../services';

interface ReadAloudState {
  utterance: { text: string } | null;
  spokenRange: TextRange | null;
}

export interface ReadAloudControls {
  /** Replaces the current utterance. */
  speak: (text: string, language: Language) => Promise<void>;
  stop: () => void;
}

const SILENT_STATE: ReadAloudState = { utterance: null, spokenRange: null };

const useReadAloudStore = createSessionStore(SILENT_STATE);

export const SpeechRateContext = createContext(1);

export function useReadAloud(): ReadAloudControls {
  const { speech } = useServices();
  const { t } = useTranslation();
  const rate = use(SpeechRateContext);

  const speak = useCallback(
    async (text: string, language: Language) => {
      const utterance = { text };
      const updateIfCurrent = (state: Partial<ReadAloudState>): void => {
        if (useReadAloudStore.getState().utterance === utterance) {
          useReadAloudStore.setState(state);
        }
      };

      useReadAloudStore.setState({ utterance, spokenRange: null });
      const outcome = await speech.speak({
        text,
        language,
        rate,
        onWord: (spokenRange) => updateIfCurrent({ spokenRange }),
      });
      updateIfCurrent(SILENT_STATE);
      if (outcome !== 'ended') {
        showToast(t(`common.speech.${outcome}`));
      }
    },
    [rate, speech, t]
  );

  const stop = useCallback(() => {
    useReadAloudStore.setState(SILENT_STATE);
    void speech.stop();
  }, [speech]);

  return { speak, stop };
}

export function useIsSpeaking(text: string): boolean {
  return useReadAloudStore((state) => state.utterance?.text === text);
}

/** Returns the range of `text` being spoken now, or null. */
export function useSpokenRange(text: string): TextRange | null {
  return useReadAloudStore((state) => (state.utterance?.text === text ? state.spokenRange : null));
}
