import type { PermissionResponse } from 'expo';

/** `denied` means that only the system settings can grant the permission. */
export type PermissionState = 'granted' | 'undetermined' | 'denied';

export interface PermissionService {
  getPermission(): Promise<PermissionState>;
  /** Shows the system's prompt. The passcode gate comes first. */
  requestPermission(): Promise<PermissionState>;
}

export function toPermissionState({ granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}
