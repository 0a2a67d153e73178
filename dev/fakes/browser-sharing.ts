import type { SharingService } from '@/services/sharing/sharing-service';
import { captureRef } from 'react-native-view-shot';

/** Downloads the image, since a desktop browser has no share sheet. */
export const browserSharing: SharingService = {
  async shareView(view) {
    const link = document.createElement('a');
    link.href = await captureRef(view, { result: 'data-uri' });
    link.download = 'askolotl.png';
    link.click();
  },
};
