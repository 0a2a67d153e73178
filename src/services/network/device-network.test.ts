import { addEventListener, configure } from '@react-native-community/netinfo';

import { createDeviceNetwork } from './device-network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

it("turns off netinfo's reachability requests", () => {
  createDeviceNetwork();

  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [false, false],
  [true, true],
  [null, true],
])('reads isConnected %s as %s', (isConnected, expected) => {
  addEventListener.mockImplementation((listener) => listener({ isConnected }));
  const network = createDeviceNetwork();

  network.onChange(() => {});

  expect(network.isConnected()).toBe(expected);
});
