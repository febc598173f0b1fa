import { toPromise } from '@/lib/to-promise';
import type { Platform } from '@/platform/platform';

import { createFakeAds } from '../ads.fake';
import { createFakes } from '../fakes';
import { getTrustedList } from '../get-trusted-list';
import { createFakeMailClient } from '../mail.fake';
import { createBrowserFilePicker } from './browser-file-picker';
import { createBrowserSqlite } from './browser-sqlite';
import { createMemoryDisk } from './memory-disk';
import { createMemoryFiles } from './memory-files';

export type BrowserFakes = ReturnType<typeof createBrowserPlatform>['fakes'];

export function createBrowserPlatform() {
  const disk = createMemoryDisk();
  const ads = createFakeAds();
  const capabilities = {
    ...createFakes({ readFile: (uri) => toPromise(() => disk.readFile(uri)) }),
    mailClient: createFakeMailClient(crypto.subtle),
    sqlite: createBrowserSqlite(disk),
  };
  capabilities.device.languageCodes = navigator.languages.map((tag) => tag.replace(/-.*/, ''));

  const platform: Platform = {
    ...capabilities,
    AdSlot: ads.AdSlot,
    cryptography: {
      subtle: crypto.subtle,
      generateRandomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
    },
    filePicker: createBrowserFilePicker(capabilities.filePicker),
    files: createMemoryFiles(disk),
    getTrustedList,
  };

  return { platform, fakes: { ...capabilities, ads, disk } };
}
