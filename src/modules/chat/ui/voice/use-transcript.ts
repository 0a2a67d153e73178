import { useEffect, useState } from 'react';

import type { Language } from '@/domain/enums';
import type {
  RecognitionAvailability,
  RecognitionOutcome,
} from '@/services/recognition/recognition-service';
import { useServices } from '@/services/services';

export type ListeningStatus =
  'listening' | RecognitionOutcome | Exclude<RecognitionAvailability, 'available'>;

/** Listens once, from mounting until the child stops speaking or the component unmounts. */
export function useTranscript(language: Language): { transcript: string; status: ListeningStatus } {
  const { recognition } = useServices();
  const [transcript, setTranscript] = useState('');
  const [status, setStatus] = useState<ListeningStatus>('listening');

  useEffect(() => {
    const controller = new AbortController();

    async function listen(): Promise<ListeningStatus> {
      const availability = await recognition.getAvailability(language);
      return availability === 'available'
        ? recognition.listen({ language, onTranscript: setTranscript, signal: controller.signal })
        : availability;
    }

    listen().then(setStatus, () => setStatus('failed'));
    return () => controller.abort();
  }, [language, recognition]);

  return { transcript: transcript.trim(), status };
}
