import type { PermissionService } from '../permission';

/** A photo is a shrunken JPEG without metadata, in base64. */
export interface CameraService extends PermissionService {
  /** Resolves to null when the child cancels. */
  takePhoto(): Promise<string | null>;
  /** Resolves to the photo taken while Android had ended the app's process, or null. */
  recoverPhoto(): Promise<string | null>;
}
