import { useEffect } from 'react';

import type { Language } from '@/domain/enums';
import { useProfile } from '@/modules/profile/data/profile.queries';
import { useReadAloud } from '@/services/speech/read-aloud';

/** Reads `text` aloud when it appears, if the parent's switch is on. Speech stops when it goes. */
export function useAutoReadAloud(text: string, language: Language): void {
  const { autoReadAloud } = useProfile();
  const { speak, stop } = useReadAloud();
  useEffect(() => {
    if (autoReadAloud) {
      void speak(text, language);
    }
    return stop;
  }, [autoReadAloud, language, speak, stop, text]);
}
