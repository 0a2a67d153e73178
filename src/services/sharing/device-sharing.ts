import { shareAsync } from 'expo-sharing';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { SharingService } from './sharing-service';

export const deviceSharing: SharingService = {
  async shareView(view) {
    const uri = await captureRef(view, { format: 'png', result: 'tmpfile' });
    try {
      await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
    } finally {
      // The file holds the child's questions, and would otherwise stay in the cache directory.
      releaseCapture(uri);
    }
  },
};
