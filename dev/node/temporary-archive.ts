import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Services } from '@/services/create-services';
import type { Platform } from '@/platform/platform';
import { getRootServices } from '@/services/root-services';

import { createNodePlatform, type NodePlatform } from './create-node-platform';

/** A phone that has never run the app. */
export function createTemporaryInstall() {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'faldone-'));
  const platform = createNodePlatform(rootDirectory);
  return {
    rootDirectory,
    platform,
    async remove() {
      await getRootServices(platform).archiveService.closeArchive();
      rmSync(rootDirectory, { recursive: true, force: true });
    },
  };
}

/** Opens the platform's archive, creating it first when there is none. */
export async function openServices(platform: Platform): Promise<Services> {
  const { archiveService } = getRootServices(platform);
  await archiveService.openArchive();
  const archive = await archiveService.createArchive();
  if (archive.status !== 'open') throw new Error(`archive is ${JSON.stringify(archive)}`);
  return archive.services;
}

export async function withTemporaryArchive<Result>(
  work: (services: Services, platform: NodePlatform) => Promise<Result>,
): Promise<Result> {
  const install = createTemporaryInstall();
  try {
    return await work(await openServices(install.platform), install.platform);
  } finally {
    await install.remove();
  }
}
