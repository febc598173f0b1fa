import { buildEmail } from '../../../dev/builders/email';
import { buildPdf } from '../../../dev/builders/pdf';
import { buildZip } from '../../../dev/builders/zip';
import { createTestServices, importFile } from '../../../test/support/test-services';

it.each([
  ['attached to it', async () => ({ fileName: 'a.pdf', content: buildPdf() })],
  [
    'in a ZIP attached to it',
    async () => ({ fileName: 'a.zip', content: await buildZip({ 'a.pdf': buildPdf() }) }),
  ],
])('gives the date of an email to a file %s', async (_, buildAttachment) => {
  const services = await createTestServices();
  const email = buildEmail({
    date: '2024-11-15T12:00:00Z',
    attachments: [await buildAttachment()],
  });

  await importFile(services, 'a.eml', email);

  const rows = await services.database.getAll("SELECT date FROM documents WHERE format = 'file'");
  expect(rows).toEqual([{ date: '2024-11-15' }]);
});
