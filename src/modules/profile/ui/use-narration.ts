import { useEffect } from 'react';

import { useAnnouncement } from '@/components/use-announcement';
import type { Language } from '@/domain/enums';
import { useReadAloud } from '@/services/speech/read-aloud';

import { useProfile } from '../data/profile.queries';

/**
 * Reads `text` aloud from mounting until unmounting. With automatic read-aloud off it is announced
 * to screen readers instead, so that two voices never speak at once.
 */
export function useNarration(text: string, language: Language): void {
  const { autoReadAloud } = useProfile();
  const { speak, stop } = useReadAloud();
  useAnnouncement(autoReadAloud ? undefined : text);
  useEffect(() => {
    if (autoReadAloud) {
      void speak(text, language);
    }
    return stop;
  }, [autoReadAloud, language, speak, stop, text]);
}
