import { addSeconds } from 'date-fns';

import { createTestInstall } from '../../../test/support/test-services';
import { getRootServices } from '../root-services';

async function createLock({ isAppLockEnabled = true } = {}) {
  const { platform } = createTestInstall();
  const { appLockService, preferenceService } = getRootServices(platform);
  await preferenceService.updatePreferences({ isAppLockEnabled, appLockTimeoutSeconds: 60 });
  const advanceClock = (seconds: number) =>
    platform.clock.setNow(addSeconds(platform.clock.getNow(), seconds));

  return {
    ...appLockService,
    appLock: platform.appLock,
    advanceClock,
    isUnlocked: () => appLockService.store.getState().isUnlocked,
    isEnabled: () => preferenceService.store.getState().isAppLockEnabled,
    async spendInBackground(seconds: number) {
      appLockService.handleBackground();
      advanceClock(seconds);
      await appLockService.handleForeground();
    },
  };
}

describe('after time in the background', () => {
  it.each([
    { seconds: 59, isUnlocked: true },
    { seconds: 60, isUnlocked: false },
    { seconds: -3600, isUnlocked: false },
  ])('isUnlocked is $isUnlocked after $seconds seconds', async ({ seconds, isUnlocked }) => {
    const lock = await createLock();
    await lock.unlock();
    lock.appLock.isAuthenticationAccepted = false;

    await lock.spendInBackground(seconds);

    expect(lock.isUnlocked()).toBe(isUnlocked);
  });

  it('never prompts while the lock is off', async () => {
    const lock = await createLock({ isAppLockEnabled: false });

    await lock.spendInBackground(3600);

    expect(lock.appLock.promptMessages).toEqual([]);
  });
});

describe('a slow prompt that backgrounds the app', () => {
  it.each([
    { isAccepted: true, returnsFirst: true },
    { isAccepted: true, returnsFirst: false },
    { isAccepted: false, returnsFirst: true },
    { isAccepted: false, returnsFirst: false },
  ])('is shown once for %j', async ({ isAccepted, returnsFirst }) => {
    const lock = await createLock();
    const authenticate = jest.spyOn(lock.appLock, 'authenticate').mockImplementation(async () => {
      lock.handleBackground();
      lock.advanceClock(120);
      if (returnsFirst) await lock.handleForeground();
      return isAccepted;
    });

    await lock.unlock();
    await lock.handleForeground();

    expect(authenticate).toHaveBeenCalledTimes(1);
    expect(lock.isUnlocked()).toBe(isAccepted);
  });

  it('still locks when the user abandons the prompt that turns the lock off', async () => {
    const lock = await createLock();
    await lock.unlock();
    jest.spyOn(lock.appLock, 'authenticate').mockImplementation(async () => {
      lock.handleBackground();
      return false;
    });

    await lock.setEnabled(false);
    lock.advanceClock(120);
    await lock.handleForeground();

    expect(lock.isUnlocked()).toBe(false);
  });
});

it('opens when the device passcode has been removed', async () => {
  const lock = await createLock();
  lock.appLock.hasPasscode = false;

  await lock.unlock();

  expect(lock.isUnlocked()).toBe(true);
});

it('stays locked when the system fails, and opens on the next attempt', async () => {
  const lock = await createLock();
  jest.spyOn(lock.appLock, 'isAvailable').mockRejectedValueOnce(new Error('service died'));

  await lock.unlock();
  expect(lock.isUnlocked()).toBe(false);

  await lock.unlock();
  expect(lock.isUnlocked()).toBe(true);
});

describe('setEnabled', () => {
  it('turns the lock on without locking', async () => {
    const lock = await createLock({ isAppLockEnabled: false });

    await lock.setEnabled(true);

    expect([lock.isEnabled(), lock.isUnlocked()]).toEqual([true, true]);
  });

  it('needs a device passcode', async () => {
    const lock = await createLock({ isAppLockEnabled: false });
    lock.appLock.hasPasscode = false;

    expect(await lock.setEnabled(true)).toBe('unavailable');
    expect(lock.isEnabled()).toBe(false);
  });

  it('keeps the lock on when the prompt is refused', async () => {
    const lock = await createLock();
    lock.appLock.isAuthenticationAccepted = false;

    expect(await lock.setEnabled(false)).toBe('refused');
    expect(lock.isEnabled()).toBe(true);
  });
});
