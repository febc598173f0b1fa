import { act, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns';

import { activatePro } from '../../../test/support/activate-pro';
import { captureAppState } from '../../../test/support/phone';
import { renderApp } from '../../../test/support/render-app';
import { createTestServices, TEST_NOW } from '../../../test/support/test-services';

it('checks the entitlement when the app returns to the foreground', async () => {
  const reportAppState = captureAppState();
  const services = await createTestServices();
  const getState = services.entitlementService.store.getState;
  await activatePro(services);
  await renderApp(services);
  await act(async () => reportAppState('background'));
  const dayAfterTrial = addDays(TEST_NOW, 40);
  services.platform.billing.outcome = 'offline';
  services.platform.clock.setNow(dayAfterTrial);
  expect(getState().isPro).toBe(true);

  await act(async () => reportAppState('active'));

  await waitFor(() => expect(getState().isPro).toBe(false));
});
