import { setItemAsync } from 'expo-secure-store';

import { deviceSecureStore } from './device-secure-store';

jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
}));

it('keeps values out of backups', async () => {
  await deviceSecureStore.setItem('key', 'value');

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'this device only',
  });
});
