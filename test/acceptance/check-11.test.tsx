import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { activatePro } from '../support/activate-pro';
import { listEventSummaries } from '../support/calendar-sync';
import { addDeadline } from '../support/deadlines';
import { pressButton } from '../support/press-button';
import { renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

describe('acceptance check 11', () => {
  it("moves the device calendar's event when a deadline's date is edited", async () => {
    const services = await createTestServices();
    await activatePro(services);
    await addDeadline(services, { title: 'Rent', date: '2027-01-10' });
    await renderApp(services);
    await userEvent.press(screen.getByRole('tab', { name: 'Calendar' }));
    await userEvent.press(await screen.findByRole('switch', { name: 'Sync to device calendar' }));
    await waitFor(() => expect(listEventSummaries(services)).toEqual(['2027-01-10 Rent']));
    const eventIds = [...services.platform.calendar.events.keys()];

    await pressButton('Rent');
    await pressButton('Date');
    await userEvent.press(await screen.findByLabelText('Type in date'));
    fireEvent.changeText(screen.getByDisplayValue('10/01/2027'), '03/02/2027');
    await pressButton('Done');
    await pressButton('Save');

    await waitFor(() => expect(listEventSummaries(services)).toEqual(['2027-02-03 Rent']));
    expect([...services.platform.calendar.events.keys()]).toEqual(eventIds);
    expect(await screen.findByText('Wednesday 3 February 2027')).toBeVisible();
    expect(await screen.findByText(/Your deadlines are in the “Faldone” calendar/)).toBeVisible();
  });
});
