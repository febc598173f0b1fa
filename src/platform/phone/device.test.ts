import { Appearance, Linking, NativeModules } from 'react-native';

import { createDevice } from './device';

// The real netinfo runs over this native module, so its reachability check is under test.
jest.mock('@react-native-community/netinfo/src/internal/nativeModule', () => ({
  __esModule: true,
  default: (jest.requireActual('react-native').NativeModules.RNCNetInfo ??= {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: jest.fn(),
  }),
}));

function setConnectionState(isConnected: boolean | null) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected });
}

it('makes no request to learn the connection state', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 } as Response);
  setConnectionState(true);

  await createDevice().isConnected();

  expect(fetchSpy).not.toHaveBeenCalled();
});

it.each([
  [false, false],
  [null, true],
])('reads the connection state %s as %s', async (state, isExpected) => {
  setConnectionState(state);

  expect(await createDevice().isConnected()).toBe(isExpected);
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('applies the appearance %s as the colour scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createDevice().setAppearance(appearance, '#090C10');

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});

it('resolves false when no app opens a URL', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No Activity found'));

  expect(await createDevice().openUrl('tel:000')).toBe(false);
});
