import { act, screen, userEvent } from '@testing-library/react-native';

import { activatePro } from '../../../test/support/activate-pro';
import { renderApp } from '../../../test/support/render-app';
import {
  buildInvoiceFile,
  createTestServices,
  importInvoice,
} from '../../../test/support/test-services';
import { MIN_OVERDUE_COUNT } from './MarkPaidUpToRow';

it('marks the past-due invoices of an import as paid', async () => {
  const services = await createTestServices();
  await activatePro(services);
  await renderApp(services);
  const overdueFiles = Array.from({ length: MIN_OVERDUE_COUNT }, (_, index) =>
    buildInvoiceFile({ number: `${index}`, date: '2026-03-15' }, `${index}.xml`),
  );
  const currentFile = buildInvoiceFile({ number: 'current', date: '2027-01-05' });
  await act(async () => services.platform.shareReceiver.shareFiles([...overdueFiles, currentFile]));

  await userEvent.press(await screen.findByText('5 invoices are past due'));
  await userEvent.press(await screen.findByRole('button', { name: 'Update 5 invoices' }));

  await screen.findByText('5 invoices marked as paid up to 9 Jan 2027');
  const paidIds = await services.searchService.listDocumentIds({
    text: '',
    filters: { paymentStatuses: ['paid'] },
  });
  expect(paidIds).toHaveLength(MIN_OVERDUE_COUNT);
});

it('marks the invoices of the Overdue list as paid', async () => {
  const services = await createTestServices();
  await activatePro(services);
  for (let index = 0; index < MIN_OVERDUE_COUNT; index += 1) {
    await importInvoice(services, { number: `${index}`, date: '2026-03-15' });
  }
  const { navigate } = await renderApp(services);
  await navigate('DocumentResults', {
    title: 'Overdue',
    filters: { paymentStatuses: ['overdue'] },
  });

  await userEvent.press(await screen.findByText('5 invoices are past due'));
  await userEvent.press(await screen.findByRole('button', { name: 'Update 5 invoices' }));

  expect(await screen.findByText('5 invoices marked as paid up to 9 Jan 2027')).toBeOnTheScreen();
});
