import { screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '../support/press-button';
import { launchApp } from '../support/render-app';
import { createTestInstall } from '../support/test-services';

describe('acceptance check 1', () => {
  it('shows empty Documents, Contacts and Calendar after Onboarding is accepted', async () => {
    await launchApp(createTestInstall().platform);
    expect(screen.getByText(/gives no tax, accounting or legal advice/)).toBeVisible();

    await pressButton('Accept');
    expect(await screen.findByText('No documents yet')).toBeVisible();

    await userEvent.press(screen.getByRole('tab', { name: 'Contacts' }));
    expect(await screen.findByText(/Contacts appear when you import invoices/)).toBeVisible();

    await userEvent.press(screen.getByRole('tab', { name: 'Calendar' }));
    expect(await screen.findByText('No deadlines yet')).toBeVisible();
  });
});
