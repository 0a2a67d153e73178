import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { RefObject } from 'react';
import type { View } from 'react-native';

import { useServices } from '@/services/services';

/** Opens the share sheet with an image of the view in `viewRef`. The caller shows a failure. */
export function useShareView(
  viewRef: RefObject<View | null>
): UseMutationResult<void, Error, void> {
  const { sharing } = useServices();
  return useMutation({
    async mutationFn() {
      if (!viewRef.current) {
        throw new Error('viewRef holds no mounted view');
      }
      await sharing.shareView(viewRef.current);
    },
    meta: { showsOwnError: true },
  });
}
