import { useEffect } from 'react';

import { useReadAloud } from '@/services/speech/read-aloud';

/** For a sheet's content: closing the sheet removes the Stop button but not the route. */
export function useStopSpeechOnUnmount(): void {
  const { stop } = useReadAloud();
  useEffect(() => stop, [stop]);
}
