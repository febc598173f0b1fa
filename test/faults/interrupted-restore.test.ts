import { cpSync } from 'node:fs';

import { getRootServices } from '@/services/root-services';

import { exportBackupBytes, restoreBackupBytes } from '../support/backup';
import { createTestInstall, createTestServices, importInvoice } from '../support/test-services';
import { listIdsWithoutOriginal } from './large-import';

/** Copies the disk and secure storage before every write of a restore: what a kill there leaves. */
async function captureKillStates({ platform, rootDirectory }, backup) {
  const installs = [];
  const captureState = () => {
    const install = createTestInstall();
    cpSync(rootDirectory, install.rootDirectory, { recursive: true });
    platform.secureStorage.entries.forEach((value, key) =>
      install.platform.secureStorage.entries.set(key, value),
    );
    installs.push(install);
  };
  const captureBefore = (target, methodName) => {
    const method = target[methodName];
    target[methodName] = (...parameters) => (captureState(), method(...parameters));
  };
  ['write', 'copyFrom', 'remove'].forEach((name) => captureBefore(platform.files.persistent, name));
  captureBefore(platform.secureStorage, 'setItem');
  platform.sqlite.beforeStatement = (sql) =>
    /export|DETACH|user_version =/.test(sql) && captureState();

  await restoreBackupBytes(platform, backup);
  return installs;
}

async function describeAfterLaunch({ platform }) {
  const { status, services } = await getRootServices(platform).archiveService.openArchive();
  if (!services) return status;
  const invoices = await services.database.getAll('SELECT number FROM invoices');
  const missingIds = await listIdsWithoutOriginal(services);
  return `${invoices.map(({ number }) => number)}, ${missingIds.length} originals missing`;
}

async function listOutcomes(install) {
  const source = await createTestServices();
  await importInvoice(source, { number: 'restored' });
  const killStates = await captureKillStates(install, await exportBackupBytes(source));
  return [...new Set(await Promise.all(killStates.map(describeAfterLaunch)))];
}

it('leaves the whole current archive or the whole restored one, wherever it is killed', async () => {
  const current = await createTestServices();
  await importInvoice(current, { number: 'current' });

  expect(await listOutcomes(current)).toEqual([
    'current, 0 originals missing',
    'restored, 0 originals missing',
  ]);
});

it('leaves a fresh install fresh until the restored archive is whole', async () => {
  expect(await listOutcomes(createTestInstall())).toEqual([
    'absent',
    'restored, 0 originals missing',
  ]);
});
