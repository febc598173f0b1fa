import { buildInvoiceBytes } from '../builders/invoice';
import type { InvoiceOptions } from '../builders/invoice-options';
import { createIncomingFile } from '../../dev/file-picker.fake';
import { createTemporaryInstall, openServices } from '../../dev/node/temporary-archive';
import type { Services } from '@/services/create-services';

export const TEST_NOW = new Date(2027, 0, 10, 9, 41);

const installs: ReturnType<typeof createTemporaryInstall>[] = [];

afterAll(() => Promise.all(installs.map((install) => install.remove())));

/** A phone that has never run the app, on 10 January 2027. */
export function createTestInstall() {
  const install = createTemporaryInstall();
  install.platform.clock.setNow(TEST_NOW);
  installs.push(install);
  return install;
}

/** The real services on an empty encrypted archive. `platform` has the stand-ins' controls. */
export async function createTestServices() {
  const { platform, rootDirectory } = createTestInstall();
  return { ...(await openServices(platform)), platform, rootDirectory };
}

export function buildInvoiceFile(options: InvoiceOptions = {}, fileName = 'invoice.xml') {
  return createIncomingFile(fileName, buildInvoiceBytes(options));
}

/** Imports one file and returns its result. */
export async function importFile({ importService }: Services, fileName: string, bytes: Uint8Array) {
  const [result] = await importService.importFiles([createIncomingFile(fileName, bytes)]);
  return result;
}

/** Imports one invoice and returns its document id. */
export async function importInvoice(services: Services, options: InvoiceOptions = {}) {
  const result = await importFile(services, 'invoice.xml', buildInvoiceBytes(options));
  return result.documentIds[0];
}
