import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { expectRows, searchDocuments } from '../../../test/support/documents-screen';
import { pressButton } from '../../../test/support/press-button';
import { renderApp } from '../../../test/support/render-app';
import { buildQuery, withTotal } from '../../../test/support/search';
import { createTestServices, importInvoice } from '../../../test/support/test-services';

async function renderDocuments() {
  const services = await createTestServices();
  await importInvoice(services, {
    supplier: { name: 'Tipografia Aurora', vatId: 'IT00990000051' },
    date: '2027-01-05',
    ...withTotal(1830, 'Stampa catalogo'),
  });
  const overdueId = await importInvoice(services, {
    supplier: { name: 'Energia Adige', vatId: 'IT00990000069' },
    date: '2026-12-01',
    ...withTotal(268.4),
  });
  const app = await renderApp(services);
  await expectRows(['Aurora', 'Adige']);
  return { ...services, ...app, overdueId };
}

const getSheet = () => within(screen.getByTestId('sheet'));

describe('DocumentsScreen', () => {
  it('opens the invoices behind a figure, and drops one once it is paid', async () => {
    const { paymentService, overdueId } = await renderDocuments();

    await pressButton('Overdue, €268.40');
    await expectRows(['Adige']);
    await act(() => paymentService.setPaymentStatus([overdueId], 'paid'));

    expect(await screen.findByText('Nothing here')).toBeVisible();
  });

  it('shows another currency beside the euros', async () => {
    const services = await renderDocuments();

    await act(() => importInvoice(services, { currency: 'USD', ...withTotal(70) }));

    expect(
      await screen.findByRole('button', { name: /^To pay, €2,098.40, USD\s70.00$/ }),
    ).toBeVisible();
  });

  it('keeps the search after a result is opened, and then offers it as a recent one', async () => {
    const { navigationRef } = await renderDocuments();
    await searchDocuments('catalogo');
    await expectRows(['Stampa catalogo']);

    await userEvent.press(screen.getByTestId('document-row'));
    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('InvoiceDetail'));
    await pressButton('Back');
    await expectRows(['Stampa catalogo']);
    await pressButton('Clear the search');
    expect(await screen.findByRole('button', { name: 'catalogo' })).toBeVisible();

    await pressButton('Clear');
    await waitFor(() => expect(screen.queryByText('Recent searches')).toBeNull());
  });

  it('lists the matches of a text with full dates and no month headers', async () => {
    await renderDocuments();
    expect(screen.getByRole('heading', { name: 'January 2027' })).toBeVisible();

    await searchDocuments('catalogo');

    await expectRows(['5 Jan 2027']);
    expect(screen.queryByRole('heading', { name: 'January 2027' })).toBeNull();
  });

  it('counts the draft filters live and applies them as a removable chip', async () => {
    await renderDocuments();
    await pressButton('Filters');

    await userEvent.paste(await screen.findByLabelText('Minimum'), '1.000,00');
    await pressButton('Show 1 document');
    await expectRows(['Aurora']);

    await pressButton('Remove €1,000.00 or more');
    await expectRows(['Aurora', 'Adige']);
  });

  it('explains a reversed range and does not apply it', async () => {
    await renderDocuments();
    await pressButton('Filters');

    await userEvent.paste(await screen.findByLabelText('Minimum'), '500');
    await userEvent.paste(screen.getByLabelText('Maximum'), '100');

    expect(await screen.findByText('The maximum is below the minimum')).toBeVisible();
    expect(getSheet().getByRole('button', { name: 'Check the highlighted range' })).toBeDisabled();
  });

  it('offers to clear filters that match nothing', async () => {
    await renderDocuments();

    await pressButton('Issued');
    await pressButton('Clear filters');

    await expectRows(['Aurora', 'Adige']);
  });

  it('tells a failed query from an empty result and retries it', async () => {
    const { platform } = await renderDocuments();
    platform.sqlite.beforeStatement = (sql) => {
      if (sql.includes('search_index')) throw new Error('disk I/O error');
    };
    await searchDocuments('aurora');
    expect(await screen.findByText('This could not be loaded')).toBeVisible();

    platform.sqlite.beforeStatement = null;
    await pressButton('Try again');

    await expectRows(['Aurora']);
  });

  it('saves a search and applies it from its chip', async () => {
    await renderDocuments();
    await pressButton('Filters');
    await userEvent.press(getSheet().getByRole('button', { name: 'Overdue' }));
    await pressButton('Show 1 document');
    await pressButton('Save search');
    await userEvent.paste(await screen.findByLabelText('Name'), 'Late bills');
    await pressButton('Save');
    await pressButton('Remove Overdue');
    await expectRows(['Aurora', 'Adige']);

    await pressButton('Late bills');

    await expectRows(['Adige']);
  });

  it('renames a saved search and restores it after a deletion', async () => {
    const { savedSearchService } = await renderDocuments();
    await act(() => savedSearchService.saveSearch('Bills', buildQuery({ text: 'adige' })));
    await searchDocuments('');

    await pressButton('Rename Bills');
    await userEvent.paste(await screen.findByLabelText('Name'), 'Energy');
    await pressButton('Save');
    await pressButton('Delete Energy');
    await waitFor(() => expect(screen.queryByText('Saved searches')).toBeNull());
    await pressButton('Undo');

    await pressButton(/^Energy$/);
    await expectRows(['Adige']);
  });

  it('stores a chosen sort as the default', async () => {
    const { preferenceService } = await renderDocuments();
    await pressButton('Sort');
    await userEvent.press(await screen.findByRole('radio', { name: 'Oldest first' }));

    await pressButton('Set as default');

    expect(await screen.findByText('Documents will open in this order')).toBeOnTheScreen();
    expect(preferenceService.store.getState().defaultSort).toEqual({
      field: 'date',
      order: 'ascending',
    });
  });

  it("opens the Paywall on a free user's long press", async () => {
    const { navigationRef } = await renderDocuments();

    await userEvent.longPress(screen.getByRole('button', { name: /^Energia Adige/ }));

    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Paywall'));
  });
});
