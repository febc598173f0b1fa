import { screen, userEvent, within } from '@testing-library/react-native';

import { activatePro, expirePro } from '../../../test/support/activate-pro';
import { pressButton } from '../../../test/support/press-button';
import { renderApp } from '../../../test/support/render-app';
import { createTestServices, importInvoice } from '../../../test/support/test-services';

async function createTaggedInvoice(...names: string[]) {
  const services = await createTestServices();
  await activatePro(services);
  const documentId = await importInvoice(services);
  for (const name of names) await services.tagService.addTag([documentId], name);
  return { ...services, documentId };
}

it('renames a tag once its name is unique', async () => {
  const { navigate } = await renderApp(await createTaggedInvoice('Car', 'Office'));
  await navigate('Tags');
  await pressButton('Actions for Car');
  await pressButton('Rename');

  await userEvent.paste(await screen.findByLabelText('Tag name'), 'office');
  await pressButton('Save');
  await screen.findByText('You already have a tag with this name.');
  await userEvent.paste(screen.getByLabelText('Tag name'), 'Van');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Actions for Van' })).toBeOnTheScreen();
});

it('deletes a tag after a confirmation', async () => {
  const { navigate } = await renderApp(await createTaggedInvoice('Car'));
  await navigate('Tags');
  await pressButton('Actions for Car');
  await pressButton('Delete');

  const dialog = within(await screen.findByTestId('dialog'));
  await userEvent.press(dialog.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('No tags yet')).toBeOnTheScreen();
});

it("adds a typed tag from an invoice's detail", async () => {
  const services = await createTaggedInvoice();
  const { navigate } = await renderApp(services);
  await navigate('InvoiceDetail', { documentId: services.documentId });
  await pressButton('Add a tag');

  await userEvent.paste(await screen.findByLabelText('Tag name'), 'Office');
  await pressButton('Add');

  await screen.findByText('“Office” added to 1 document');
  expect(await screen.findByRole('button', { name: 'Remove Office' })).toBeOnTheScreen();
});

it("still names an invoice's tags after PRO lapses", async () => {
  const services = await createTaggedInvoice('Car', 'Office');
  await expirePro(services);
  const { navigate } = await renderApp(services);

  await navigate('InvoiceDetail', { documentId: services.documentId });

  expect(await screen.findByText('Car · Office')).toBeOnTheScreen();
});
