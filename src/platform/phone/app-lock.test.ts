import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';

import { describeOn } from '../../../test/support/phone';

import { phoneAppLock } from './app-lock';

jest.mock('expo-local-authentication');
jest.mock('expo-screen-capture');

const { SecurityLevel } = LocalAuthentication;
const authentication = jest.mocked(LocalAuthentication);

it.each([
  ['a passcode alone', SecurityLevel.SECRET, true],
  ['no screen lock', SecurityLevel.NONE, false],
])('reports its availability with %s', async (_, level, isExpected) => {
  authentication.getEnrolledLevelAsync.mockResolvedValue(level);

  expect(await phoneAppLock.isAvailable()).toBe(isExpected);
});

it('resolves false when the user cancels the prompt', async () => {
  authentication.authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await phoneAppLock.authenticate('Sblocca')).toBe(false);
});

describeOn('ios', () => {
  it('blurs the app switcher fully', async () => {
    await phoneAppLock.setAppSwitcherProtection(true);

    expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
  });
});

describeOn('android', () => {
  it('clears the secure window flag before setting it, for a recreated activity', async () => {
    const calls: string[] = [];
    const screenCapture = jest.mocked(ScreenCapture);
    screenCapture.allowScreenCaptureAsync.mockImplementation(async () => void calls.push('clear'));
    screenCapture.preventScreenCaptureAsync.mockImplementation(async () => void calls.push('set'));

    await phoneAppLock.setAppSwitcherProtection(true);

    expect(calls).toEqual(['clear', 'set']);
  });
});
