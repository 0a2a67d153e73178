import { files } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';

import { deviceCamera } from './device-camera';

jest.mock('expo-file-system', () => jest.requireActual('@test/utils/fake-file-system'));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const portraitResult = { assets: [{ uri: 'cache/original', width: 3000, height: 4000 }] };
const saveAsync = jest.fn();
const resize = jest.fn(() => ({ renderAsync: async () => ({ saveAsync }) }));

beforeEach(() => {
  files.clear();
  files.set('cache/original', 'with GPS');
  launchCameraAsync.mockResolvedValue(portraitResult);
  ImageManipulator.manipulate.mockReturnValue({ resize });
  saveAsync.mockImplementation(async () => {
    files.set('cache/output', 're-encoded');
    return { uri: 'cache/output' };
  });
});

it('returns only the re-encoded photo', async () => {
  expect(await deviceCamera.takePhoto()).toBe('re-encoded');
});

it('limits the long side', async () => {
  await deviceCamera.takePhoto();

  expect(resize).toHaveBeenLastCalledWith({ height: 1024 });
});

it('leaves no copy in the cache', async () => {
  await deviceCamera.takePhoto();

  expect(files.size).toBe(0);
});

it('deletes the original when shrinking fails', async () => {
  saveAsync.mockRejectedValue(new Error('out of memory'));

  await expect(deviceCamera.takePhoto()).rejects.toThrow('out of memory');

  expect(files.size).toBe(0);
});

it('returns null when the child cancels', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceCamera.takePhoto()).toBeNull();
});

it('recovers a photo taken while the process was ended', async () => {
  getPendingResultAsync.mockResolvedValue(portraitResult);

  expect(await deviceCamera.recoverPhoto()).toBe('re-encoded');
});
