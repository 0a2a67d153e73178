import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { useReadAloud } from '@/services/speech/read-aloud';

type Props = { children: ReactElement };

/**
 * Stops speech when its screen loses focus. React runs this cleanup before the next screen's
 * effects, so that screen can start speaking on mount. The pathname changes one commit too late.
 */
export function SpeechScope({ children }: Props): ReactElement {
  const isFocused = useIsFocused();
  const { stop } = useReadAloud();

  useEffect(() => (isFocused ? stop : undefined), [isFocused, stop]);

  return children;
}
