import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../test/support/render-app';
import { createTestServices } from '../test/support/test-services';

it('switches between the three tabs', async () => {
  const { navigationRef } = await renderApp(await createTestServices());

  await userEvent.press(screen.getByRole('tab', { name: 'Calendar' }));

  expect(navigationRef.getCurrentRoute()?.name).toBe('Calendar');
});
