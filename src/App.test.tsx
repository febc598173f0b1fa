import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../test/support/render-app';
import { createTestServices } from '../test/support/test-services';

it('switches between the three tabs', async () => {
  const { navigationRef } = await renderApp(await createTestServices());

  await userEvent.press(screen.getByRole('tab', { name: 'Calendar' }));

  expect(navigationRef.getCurrentRoute()?.name).toBe('Calendar');
});

it('passes the appearance setting to the system', async () => {
  const services = await createTestServices();
  await services.preferenceService.updatePreferences({ appearance: 'dark' });

  await renderApp(services);

  expect(services.platform.device.appearance).toBe('dark');
});
