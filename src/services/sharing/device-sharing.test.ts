import { shareAsync } from 'expo-sharing';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { deviceSharing } from './device-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const CAPTURE_URI = 'file:///cache/capture.png';
const view = {};

beforeEach(() => {
  jest.resetAllMocks();
  captureRef.mockResolvedValue(CAPTURE_URI);
});

it('opens the share sheet with a PNG of the view', async () => {
  await deviceSharing.shareView(view);

  expect(captureRef).toHaveBeenCalledWith(view, expect.objectContaining({ format: 'png' }));
  expect(shareAsync).toHaveBeenCalledWith(
    CAPTURE_URI,
    expect.objectContaining({ mimeType: 'image/png' })
  );
});

it('captures in the mode that works on iOS for a tall or detached view', async () => {
  await deviceSharing.shareView(view);

  expect(captureRef.mock.lastCall[1]).toMatchObject({ useRenderInContext: true });
});

it('keeps the image file while the share sheet is open', async () => {
  let releaseCountWhileOpen;
  shareAsync.mockImplementation(async () => {
    await new Promise(setImmediate);
    releaseCountWhileOpen = releaseCapture.mock.calls.length;
  });

  await deviceSharing.shareView(view);

  expect(releaseCountWhileOpen).toBe(0);
});

it('deletes the image file after sharing', async () => {
  await deviceSharing.shareView(view);

  expect(releaseCapture).toHaveBeenCalledWith(CAPTURE_URI);
});

it('deletes the image file when the share sheet fails', async () => {
  shareAsync.mockRejectedValue(new Error('no activity found'));

  await expect(deviceSharing.shareView(view)).rejects.toThrow('no activity found');

  expect(releaseCapture).toHaveBeenCalledWith(CAPTURE_URI);
});
