import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { activatePro, expirePro } from '../../../test/support/activate-pro';
import { pressButton } from '../../../test/support/press-button';
import { renderApp } from '../../../test/support/render-app';
import { createTestServices, importInvoice } from '../../../test/support/test-services';

/** Opens Documents on three invoices and selects the first. */
async function startSelection() {
  const services = await createTestServices();
  await activatePro(services);
  for (const number of ['1', '2', '3']) await importInvoice(services, { number });
  const app = await renderApp(services);
  const [firstRow] = await screen.findAllByTestId('document-row');
  await userEvent.longPress(firstRow);
  await screen.findByText('1 selected');
  return { ...services, ...app };
}

async function selectAllResults() {
  await pressButton('Select all results');
  await screen.findByText('3 selected');
}

function waitForPaidCount(expected: number) {
  return waitFor(() =>
    expect(screen.queryAllByRole('button', { name: /, Paid$/ })).toHaveLength(expected),
  );
}

afterEach(() => jest.restoreAllMocks());

it('marks all results as paid and undoes it', async () => {
  await startSelection();
  await selectAllResults();

  await pressButton('Status');
  await pressButton('Mark as paid');
  await screen.findByText('3 invoices marked as paid');
  await waitForPaidCount(3);

  await pressButton('Undo');
  await waitForPaidCount(0);
});

it('keeps the selection when the change cannot be saved', async () => {
  const { platform } = await startSelection();
  platform.sqlite.beforeStatement = (sql) => {
    if (sql.includes('UPDATE')) throw new Error('disk full');
  };

  await pressButton('Status');
  await pressButton('Mark as paid');

  await screen.findByText(/The change was not saved/);
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

it('deletes only the selected documents', async () => {
  await startSelection();

  await pressButton('Delete');
  const dialog = within(await screen.findByTestId('dialog'));
  await userEvent.press(dialog.getByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(screen.getAllByTestId('document-row')).toHaveLength(2));
});

it('shares the PDFs of the selection as one file', async () => {
  const { platform } = await startSelection();
  await selectAllResults();

  await pressButton('PDF');

  await screen.findByRole('button', { name: 'Import files' });
  expect(platform.printer.renderedHtml).toHaveLength(3);
  expect(platform.sharing.sharedFiles).toHaveLength(1);
});

it('leaves the selection on Android back', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await startSelection();
  const handleBack = addEventListener.mock.lastCall?.[1] as () => boolean;

  await act(async () => expect(handleBack()).toBe(true));

  expect(screen.queryByText('1 selected')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Documents' })).toBeOnTheScreen();
});

it('leaves the selection when the filters change', async () => {
  await startSelection();

  await pressButton('Received');

  await waitFor(() => expect(screen.queryByText('1 selected')).toBeNull());
});

it('leaves the selection when PRO lapses', async () => {
  const services = await startSelection();

  await act(() => expirePro(services));

  expect(screen.queryByText('1 selected')).toBeNull();
});
