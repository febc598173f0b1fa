import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { buildEmail } from '../../../test/builders/email';
import { buildInvoiceBytes } from '../../../test/builders/invoice';
import { buildPdf } from '../../../test/builders/pdf';
import { pressButton } from '../../../test/support/press-button';
import { renderApp } from '../../../test/support/render-app';
import { createTestServices, importFile } from '../../../test/support/test-services';

async function openEmail(options: Parameters<typeof buildEmail>[0]) {
  const services = await createTestServices();
  const [documentId] = (await importFile(services, 'mail.eml', buildEmail(options))).documentIds;
  const { navigate } = await renderApp(services);
  await navigate('DocumentDetail', { documentId });
  return services;
}

describe('Document Detail', () => {
  it('opens an attachment in the system viewer', async () => {
    const attachments = [{ fileName: 'listino.pdf', content: buildPdf('Listino') }];
    const { platform } = await openEmail({ attachments });

    await pressButton(/Opens in another app/);

    await waitFor(() =>
      expect(platform.sharing.viewedFiles).toMatchObject([{ mimeType: 'application/pdf' }]),
    );
  });

  it('shows the end of a long message on request', async () => {
    await openEmail({ text: `${'Riga\n'.repeat(30)}Cordiali saluti` });
    await screen.findByText(/^Riga/);
    expect(screen.queryByText(/Cordiali saluti/)).toBeNull();

    await pressButton('Read the whole message');

    expect(await screen.findByText(/Cordiali saluti/)).toBeOnTheScreen();
  });

  it('names what goes with a deleted email, then deletes all of it', async () => {
    await openEmail({ attachments: [{ fileName: 'fattura.xml', content: buildInvoiceBytes() }] });

    await pressButton('Delete');
    const dialog = within(await screen.findByTestId('dialog'));
    expect(dialog.getByText(/Also deleted: 1 document inside, 1 deadline\./)).toBeOnTheScreen();
    fireEvent.press(dialog.getByRole('button', { name: 'Delete' }));

    expect(await screen.findByText('No documents yet')).toBeOnTheScreen();
  });
});
