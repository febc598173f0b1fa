import type { Platform } from '@/platform/platform';

import { createArchiveService } from './archive/archive.service';
import { createAppLockService } from './lock/app-lock.service';
import { createPreferenceService } from './preferences/preference.service';

/** The services that exist before an archive is open. */
export type RootServices = ReturnType<typeof createRootServices>;

function createRootServices(platform: Platform) {
  const preferenceService = createPreferenceService(platform);
  const archiveService = createArchiveService(platform, preferenceService);
  const appLockService = createAppLockService(platform, preferenceService);
  return { platform, preferenceService, appLockService, archiveService };
}

const rootServicesByPlatform = new WeakMap<Platform, RootServices>();

/** The screens and the background task share one instance, and so one database connection. */
export function getRootServices(platform: Platform): RootServices {
  const rootServices = rootServicesByPlatform.get(platform) ?? createRootServices(platform);
  rootServicesByPlatform.set(platform, rootServices);
  return rootServices;
}
