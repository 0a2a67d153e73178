import { openSettings, openURL } from 'expo-linking';

import type { LinkingService } from './linking-service';

export const deviceLinking: LinkingService = {
  openSystemSettings: openSettings,
  async openUrl(url) {
    await openURL(url);
  },
};
