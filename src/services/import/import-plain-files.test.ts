import { buildEmail } from '../../../test/builders/email';
import { buildPdf } from '../../../test/builders/pdf';
import { buildZip } from '../../../test/builders/zip';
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
