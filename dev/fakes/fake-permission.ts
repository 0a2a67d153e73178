import type { PermissionService, PermissionState } from '@/services/permission';

export class FakePermission implements PermissionService {
  permission: PermissionState = 'granted';

  async getPermission(): Promise<PermissionState> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionState> {
    if (this.permission === 'undetermined') {
      this.permission = 'granted';
    }
    return this.permission;
  }
}
