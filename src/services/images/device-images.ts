import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { ImageStore } from './image-store';

/** expo-asset's copies of the fonts, which iOS reads from their files while the app runs. */
const ASSET_FILE_PATTERN = /\/ExponentAsset-[^/]+$/;

export function createDeviceImages(): ImageStore {
  const imageDirectory = new Directory(Paths.document, 'images');
  imageDirectory.create({ idempotent: true });
  const getFile = (fileName: string): File => new File(imageDirectory, fileName);

  return {
    async save(base64) {
      const fileName = `${randomUUID()}.jpg`;
      getFile(fileName).write(base64, { encoding: 'base64' });
      return fileName;
    },
    readBase64: (fileName) => getFile(fileName).base64(),
    getUri: (fileName) => getFile(fileName).uri,
    async delete(fileName) {
      const file = getFile(fileName);
      if (file.exists) {
        file.delete();
      }
    },
    async deleteAll() {
      // The cache can hold a photo or a share card from a process that was killed midway.
      const cacheEntries = Paths.cache.list().filter(({ uri }) => !ASSET_FILE_PATTERN.test(uri));
      [...imageDirectory.list(), ...cacheEntries].forEach((entry) => entry.delete());
      await Image.clearMemoryCache();
    },
  };
}
