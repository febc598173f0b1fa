import { createFormatters } from '@/lib/format';
import { getTranslator } from '@/locales/i18n';
import type { EmailMessage } from '@/parsers/email/email.types';

import { buildEmailView } from './email-view';

const EMPTY_MESSAGE: EmailMessage = {
  subject: '',
  fromName: null,
  fromAddress: '',
  toAddresses: [],
  sentAt: null,
  bodyText: '\n',
  pecType: null,
};

const buildView = (message: Partial<EmailMessage>) =>
  buildEmailView({ ...EMPTY_MESSAGE, ...message }, getTranslator('en'), createFormatters('en'));

describe('buildEmailView', () => {
  it('omits absent headers and says that subject and text are absent', () => {
    expect(buildView({})).toEqual({
      typeLabel: 'Email',
      subject: 'No subject',
      headers: [],
      bodyText: 'This message has no text.',
    });
  });

  it('shows the address beside the name of the sender', () => {
    const view = buildView({ fromName: 'Banca', fromAddress: 'other@example.com' });

    expect(view.headers).toEqual([{ label: 'From', value: 'Banca <other@example.com>' }]);
  });

  it('counts the recipients past the tenth', () => {
    const toAddresses = Array.from({ length: 13 }, (_, index) => `${index}@example.com`);

    expect(buildView({ toAddresses }).headers[0]?.value).toMatch(/9@example.com and 3 others$/);
  });

  it('labels a PEC receipt by its type', () => {
    expect(buildView({ pecType: 'delivery' }).typeLabel).toBe('PEC delivery receipt');
  });
});
