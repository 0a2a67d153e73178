import type { View } from 'react-native';

export interface SharingService {
  /**
   * Renders `view` to an image and opens the share sheet with it. The image is blank unless `view`
   * is mounted, opaque and `collapsable={false}`.
   */
  shareView(view: View): Promise<void>;
}
