import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import { toPermissionState } from '../permission';
import type { CameraService } from './camera-service';

const MAX_SIDE_PIXELS = 1024;
const JPEG_QUALITY = 0.8;

/** Re-encodes the photo, which drops its EXIF (GPS included), and deletes both cached copies. */
async function shrinkPhoto({ uri, width, height }: ImagePickerAsset): Promise<string> {
  try {
    const longSide = Math.min(MAX_SIDE_PIXELS, Math.max(width, height));
    const size = width > height ? { width: longSide } : { height: longSide };
    const image = await ImageManipulator.manipulate(uri).resize(size).renderAsync();
    const output = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const outputFile = new File(output.uri);
    const base64 = await outputFile.base64();
    outputFile.delete();
    return base64;
  } finally {
    new File(uri).delete();
  }
}

export const deviceCamera: CameraService = {
  getPermission: () => getCameraPermissionsAsync().then(toPermissionState),
  requestPermission: () => requestCameraPermissionsAsync().then(toPermissionState),
  async takePhoto() {
    const asset = (await launchCameraAsync({ mediaTypes: 'images' })).assets?.[0];
    return asset ? shrinkPhoto(asset) : null;
  },
  async recoverPhoto() {
    const result = await getPendingResultAsync();
    const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
    return asset ? shrinkPhoto(asset) : null;
  },
};
