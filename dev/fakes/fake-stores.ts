import type { ImageStore } from '@/services/images/image-store';
import type { SecureStore } from '@/services/secure-store/secure-store';
import { randomUUID } from 'expo-crypto';

/** `localStorage` in the browser preview; an object in memory in tests. */
export type KeyValueStorage = Record<string, string>;

const IMAGE_KEY_PREFIX = 'image-';

export function createFakeSecureStore(storage: KeyValueStorage): SecureStore {
  return {
    getItem: async (key) => storage[key] ?? null,
    async setItem(key, value) {
      storage[key] = value;
    },
    async deleteItem(key) {
      delete storage[key];
    },
  };
}

export function createFakeImageStore(storage: KeyValueStorage): ImageStore {
  return {
    async save(base64) {
      const fileName = `${IMAGE_KEY_PREFIX}${randomUUID()}.jpg`;
      storage[fileName] = base64;
      return fileName;
    },
    async readBase64(fileName) {
      const base64 = storage[fileName];
      if (base64 === undefined) {
        throw new Error(`No image has fileName ${fileName}`);
      }
      return base64;
    },
    getUri: (fileName) => `data:image/jpeg;base64,${storage[fileName]}`,
    async delete(fileName) {
      delete storage[fileName];
    },
    async deleteAll() {
      Object.keys(storage)
        .filter((key) => key.startsWith(IMAGE_KEY_PREFIX))
        .forEach((key) => delete storage[key]);
    },
  };
}
