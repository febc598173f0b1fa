import { truncateSync } from 'node:fs';

import { listFilesRecursively } from '../support/archive-contents';
import { createTestServices, importInvoice } from '../support/test-services';
import { listIdsWithoutOriginal } from './large-import';

it('repairs a truncated original when its file is imported again', async () => {
  const services = await createTestServices();
  await importInvoice(services);
  truncateSync(
    listFilesRecursively(services.rootDirectory).find((path) => path.includes('originals')),
  );

  await importInvoice(services);

  expect(await listIdsWithoutOriginal(services)).toEqual([]);
});
