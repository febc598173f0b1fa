import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/support/press-button';
import { renderApp } from '../../../test/support/render-app';
import { createTestServices, importInvoice } from '../../../test/support/test-services';

async function openNewContactForm() {
  const services = await createTestServices();
  await renderApp(services);
  await userEvent.press(screen.getByRole('tab', { name: 'Contacts' }));
  await pressButton('Add a contact');
  return services;
}

async function openSupplier() {
  const services = await createTestServices();
  await importInvoice(services, { supplier: { name: 'Tipografia Aurora', phone: '045 000 0142' } });
  await (await renderApp(services)).navigate('ContactDetail', { contactId: 1 });
  return services;
}

it('lists a contact that was added by hand', async () => {
  await openNewContactForm();

  await userEvent.paste(screen.getByLabelText('Name'), 'Giulia Bianchi');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Giulia Bianchi/ })).toBeOnTheScreen();
});

it('shows an error beside its field and keeps what was typed', async () => {
  await openNewContactForm();

  await userEvent.paste(screen.getByLabelText('Email'), 'giulia@');
  await pressButton('Save');

  expect(await screen.findByText(/Enter an address such as/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('giulia@')).toBeOnTheScreen();
});

it('lets the user choose among the numbers of a device contact', async () => {
  const { platform } = await openNewContactForm();
  platform.contacts.pickedContact.phones = ['045 000 0001', '045 000 0002'];

  await pressButton(/Pick from device contacts/);
  await userEvent.press(await screen.findByRole('radio', { name: '045 000 0002' }));

  expect(screen.getByDisplayValue('045 000 0002')).toBeOnTheScreen();
});

it('calls the number that the invoice states', async () => {
  const { platform } = await openSupplier();

  await pressButton('Call');

  expect(platform.device.openedUrls).toEqual(['tel:0450000142']);
});

it('saves the contact to the device', async () => {
  const { platform } = await openSupplier();

  await pressButton('Save to device');

  await waitFor(() =>
    expect(platform.contacts.createdContacts).toMatchObject([{ name: 'Tipografia Aurora' }]),
  );
});

it('explains a denied permission and links to the system settings', async () => {
  const { platform } = await openSupplier();
  platform.contacts.permission.answer = 'denied';

  await pressButton('Save to device');
  await pressButton('Open settings');

  expect(platform.device.systemSettingsOpenCount).toBe(1);
});

it('deletes a contact after a confirmation', async () => {
  const { contactService } = await openSupplier();

  await pressButton('More actions');
  await pressButton('Delete', 'sheet');
  await pressButton('Delete', 'dialog');

  await screen.findByText('Contact deleted');
  expect(await contactService.getContact(1)).toBeNull();
});
