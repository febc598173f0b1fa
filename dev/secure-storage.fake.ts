import { toPromise } from '@/lib/to-promise';
import type { SecureStorage } from '@/platform/secure-storage';

export interface FakeSecureStorage extends SecureStorage {
  readonly entries: Map<string, string>;
  /** Makes every call reject, as a locked or damaged keystore does. */
  isFailing: boolean;
  loseEntries(): void;
}

export function createFakeSecureStorage(): FakeSecureStorage {
  function getEntries() {
    if (storage.isFailing) throw new Error('secureStorage.isFailing is true');
    return storage.entries;
  }

  const storage: FakeSecureStorage = {
    entries: new Map(),
    isFailing: false,
    getItem: (key) => toPromise(() => getEntries().get(key) ?? null),
    setItem: (key, value) =>
      toPromise(() => {
        getEntries().set(key, value);
      }),
    removeItem: (key) =>
      toPromise(() => {
        getEntries().delete(key);
      }),
    loseEntries: () => storage.entries.clear(),
  };
  return storage;
}
