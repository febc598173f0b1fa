import { Contact } from 'expo-contacts';

import { phoneContacts } from './device-contacts';

jest.mock('expo-contacts', () => ({ Contact: { presentPicker: jest.fn(), create: jest.fn() } }));

function pickContact({ fullName = 'Anna Neri', company = '', numbers = [] as string[] }) {
  jest.mocked(Contact.presentPicker).mockResolvedValue({
    id: '1',
    getFullName: async () => fullName,
    getCompany: async () => company,
    getPhones: async () => numbers.map((number) => ({ number })),
    getEmails: async () => [],
  } as never);
  return phoneContacts.pickContact();
}

it('resolves null when the user cancels the picker', async () => {
  jest.mocked(Contact.presentPicker).mockResolvedValue(null);

  expect(await phoneContacts.pickContact()).toBeNull();
});

it('names a contact without a personal name after its company', async () => {
  const contact = await pickContact({ fullName: '', company: 'Neri S.r.l.' });

  expect(contact?.name).toBe('Neri S.r.l.');
});

it('lists each phone number once and leaves out empty ones', async () => {
  const contact = await pickContact({ numbers: ['011 1', '', '011 1', '011 2'] });

  expect(contact?.phones).toEqual(['011 1', '011 2']);
});

it('saves no empty field for a missing phone number', async () => {
  jest.mocked(Contact.create).mockResolvedValue({ id: '2' } as never);

  await phoneContacts.createContact({ name: 'Neri', phone: null, email: 'neri@example.test' });

  expect(jest.mocked(Contact.create).mock.lastCall?.[0]).toMatchObject({
    phones: [],
    emails: [{ address: 'neri@example.test' }],
  });
});
