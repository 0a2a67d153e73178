import type { CameraService } from '@/services/camera/camera-service';

import { FakePermission } from './fake-permission';
import sunflowerPhoto from './sunflower-photo.json';

export class FakeCamera extends FakePermission implements CameraService {
  photo: string | null = sunflowerPhoto.base64;
  pendingPhoto: string | null = null;

  async takePhoto(): Promise<string | null> {
    return this.photo;
  }

  async recoverPhoto(): Promise<string | null> {
    const photo = this.pendingPhoto;
    this.pendingPhoto = null;
    return photo;
  }
}
