import { toPromise } from '@/lib/to-promise';
import type { PreferenceStorage } from '@/platform/preference-storage';

export interface FakePreferenceStorage extends PreferenceStorage {
  readonly entries: Map<string, string>;
}

export function createFakePreferenceStorage(): FakePreferenceStorage {
  const entries = new Map<string, string>();

  return {
    entries,
    getItem: (key) => Promise.resolve(entries.get(key) ?? null),
    setItem: (key, value) =>
      toPromise(() => {
        entries.set(key, value);
      }),
    clear: () => toPromise(() => entries.clear()),
  };
}
