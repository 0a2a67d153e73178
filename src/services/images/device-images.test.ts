import { files } from 'expo-file-system';

import { createDeviceImages } from './device-images';

jest.mock('expo-file-system', () => jest.requireActual('@test/utils/fake-file-system'));
jest.mock('expo-image', () => ({ Image: { clearMemoryCache: async () => true } }));

beforeEach(() => files.clear());

it('reads a saved image by its file name', async () => {
  const images = createDeviceImages();

  const fileName = await images.save('photo');

  expect(await images.readBase64(fileName)).toBe('photo');
});

it('names an image without its directory, which moves between iOS updates', async () => {
  expect(await createDeviceImages().save('photo')).toMatch(/^[\da-f-]+\.jpg$/);
});

it('keeps the font files that expo-asset has cached', async () => {
  files.set('cache/ExponentAsset-5f3a.ttf', 'font');

  await createDeviceImages().deleteAll();

  expect([...files.keys()]).toEqual(['cache/ExponentAsset-5f3a.ttf']);
});

it('deletes stored images and cached copies, and nothing else', async () => {
  const images = createDeviceImages();
  await images.save('photo');
  files.set('cache/ImagePicker/copy.jpg', 'copy').set('documents/SQLite/askolotl.db', 'rows');

  await images.deleteAll();

  expect([...files.keys()]).toEqual(['documents/SQLite/askolotl.db']);
});
