import { shareAsync } from 'expo-sharing';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { SharingService } from './sharing-service';

export const deviceSharing: SharingService = {
  async shareView(view) {
    // iOS's default mode is blank for a tall view (the monthly report), and fails for a view that
    // is not in the window yet (a card, while the passcode gate closes).
    const uri = await captureRef(view, {
      format: 'png',
      result: 'tmpfile',
      useRenderInContext: true,
    });
    try {
      await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png' });
    } finally {
      // The file holds the child's questions, and would otherwise stay in the cache directory.
      releaseCapture(uri);
    }
  },
};
