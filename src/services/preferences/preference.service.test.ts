import { createTestInstall } from '../../../test/support/test-services';
import { createPreferenceService } from './preference.service';

it('loads what an earlier launch stored', async () => {
  const { platform } = createTestInstall();
  await createPreferenceService(platform).updatePreferences({ appearance: 'dark' });
  const preferenceService = createPreferenceService(platform);

  await preferenceService.loadPreferences();

  expect(preferenceService.store.getState().appearance).toBe('dark');
});

it('replaces an unknown value with its default and keeps the others', async () => {
  const { platform } = createTestInstall();
  const stored = { language: 'de', isAppLockEnabled: true };
  await platform.preferenceStorage.setItem('preferences', JSON.stringify(stored));
  const preferenceService = createPreferenceService(platform);

  await preferenceService.loadPreferences();

  expect(preferenceService.store.getState()).toMatchObject({
    language: 'system',
    isAppLockEnabled: true,
  });
});

it('keeps the previous value when the write fails', async () => {
  const { platform } = createTestInstall();
  jest.spyOn(platform.preferenceStorage, 'setItem').mockRejectedValue(new Error('disk full'));
  const preferenceService = createPreferenceService(platform);

  await expect(preferenceService.updatePreferences({ appearance: 'dark' })).rejects.toThrow();

  expect(preferenceService.store.getState().appearance).toBe('system');
});
