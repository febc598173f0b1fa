import { webcrypto } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import type { TrustedList } from '@/parsers/trusted-list/trusted-list.types';
import type { Platform } from '@/platform/platform';

import { createFakes } from '../fakes';
import { createFakeMailClient } from '../mail.fake';
import { TEST_TRUSTED_LIST } from '../test-authority';
import { toPromise } from '@/lib/to-promise';
import { createNodeFiles, readFileBytes } from './node-files';
import { createNodeSqlite } from './node-sqlite';

export type NodePlatform = ReturnType<typeof createNodePlatform>;

/** Real SQLCipher, files and WebCrypto under `rootDirectory`, and stand-ins for the rest. */
export function createNodePlatform(rootDirectory: string) {
  return {
    ...createFakes({ readFile: (uri) => toPromise(() => readFileBytes(fileURLToPath(uri))) }),
    AdSlot: (() => null) as Platform['AdSlot'],
    cryptography: {
      subtle: webcrypto.subtle,
      generateRandomBytes: (length: number) => webcrypto.getRandomValues(new Uint8Array(length)),
    },
    files: createNodeFiles(rootDirectory),
    mailClient: createFakeMailClient(),
    sqlite: createNodeSqlite(),
    getTrustedList: (): TrustedList | null => TEST_TRUSTED_LIST,
  } satisfies Platform;
}
