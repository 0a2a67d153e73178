import { useMutation, useQuery } from '@tanstack/react-query';

import type { PermissionState } from '@/services/permission';
import { useServices } from '@/services/services';

interface MicrophonePermission {
  /** Undefined until the system responds. */
  permission: PermissionState | undefined;
  requestPermission: () => void;
}

export function useMicrophonePermission(): MicrophonePermission {
  const { recognition } = useServices();
  const query = useQuery({
    queryKey: ['setupMicrophonePermission'],
    queryFn: () => recognition.getPermission(),
    gcTime: 0,
  });
  const request = useMutation({ mutationFn: () => recognition.requestPermission() });
  return { permission: request.data ?? query.data, requestPermission: () => request.mutate() };
}
