import type { TrustedList } from '@/parsers/trusted-list/trusted-list.types';

import { TEST_TRUSTED_LIST } from './test-authority';

function loadFetchedList(): TrustedList | null {
  // Metro treats a `require` inside `try` as optional, so the app bundles without the file.
  try {
    return require('../generated/trusted-list.json') as TrustedList;
  } catch {
    return null;
  }
}

const fetchedList = loadFetchedList();

const trustedList: TrustedList = fetchedList
  ? { ...fetchedList, authorities: [...fetchedList.authorities, ...TEST_TRUSTED_LIST.authorities] }
  : TEST_TRUSTED_LIST;

/** The test authority of the samples, plus the national list once it has been fetched. */
export function getTrustedList(): TrustedList {
  return trustedList;
}
