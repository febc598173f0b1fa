import { defineScene } from '../define-scene';

const MANUAL_DEADLINE = {
  title: 'Assicurazione dello studio',
  date: '2027-01-15',
  amountCents: 34_000,
  isReceivable: false,
  documentId: null,
  reminderMinutes: null,
};

defineScene('empty', {}, async ({ app, page, t, capture }) => {
  await app.navigate('Tabs', { screen: 'Calendar' });
  await page.getByText(t('calendar.empty.title')).waitFor();
  await capture();

  await page.getByRole('button', { name: t('common.tabs.addDeadline') }).click();
  await page.getByLabel(t('calendar.form.amount')).waitFor();
  await capture('form');
  await page.getByLabel(t('calendar.form.amount')).fill('12,345,6');
  await page.getByRole('button', { name: t('common.save') }).click();
  await page.getByText(t('calendar.form.errors.titleRequired')).waitFor();
  await capture('form-errors');

  await app.navigate('DeadlineForm', { deadlineId: 1 });
  await page.getByText(t('calendar.form.notFoundTitle')).waitFor();
  await capture('not-found');
});

defineScene('month', { documents: 'samples' }, async ({ app, page, t, capture }) => {
  await app.evaluate(async ({ services: { deadlineService } }, input) => {
    await deadlineService.setDeadlineDone(await deadlineService.createDeadline(input), true);
    const refund = { title: 'Rimborso spese', amountCents: 12_050, isReceivable: true };
    await deadlineService.createDeadline({ ...input, ...refund });
  }, MANUAL_DEADLINE);
  await app.navigate('Tabs', { screen: 'Calendar' });
  await page.getByTestId('deadline-row').first().waitFor();
  await capture('today');

  await app.navigate('Tabs', { screen: 'Calendar', params: { date: MANUAL_DEADLINE.date } });
  await page.getByText(MANUAL_DEADLINE.title).waitFor();
  await capture();
  await app.scrollBy(450);
  await capture('list');
  await app.scrollBy(3000);
  await capture('settings');

  await page
    .getByRole('button', { name: /^Tipografia Aurora.*915/ })
    .last()
    .click();
  await page.getByText(t('calendar.form.openInvoice')).waitFor();
  await capture('instalment');
  await page.getByRole('button', { name: t('calendar.form.delete') }).click();
  await page.getByText(t('calendar.form.deleteTitle')).waitFor();
  await capture('delete');
});

defineScene('form', { documents: 'samples' }, async ({ app, page, t, capture }) => {
  await app.runControl('denyNotifications');
  const deadlineId = await app.evaluate(async ({ services }, input) => {
    await services.reminderService.requestPermission();
    return services.deadlineService.createDeadline({ ...input, reminderMinutes: 0 });
  }, MANUAL_DEADLINE);
  await app.navigate('DeadlineForm', { deadlineId });
  await page.getByText(t('calendar.reminders.deniedTitle')).waitFor();
  await capture('notifications-denied');

  await page.getByRole('button', { name: t('calendar.form.document') }).click();
  await page.getByLabel(t('calendar.form.searchDocuments')).fill('aurora');
  await page.waitForTimeout(500);
  await capture('document-search');
  await page.getByTestId('document-row').last().click();
  await page.getByText(t('calendar.form.openDocument')).scrollIntoViewIfNeeded();
  await capture('linked');
});

defineScene('sync', { documents: 'samples', isPro: true }, async ({ app, page, t, capture }) => {
  const toggle = page.getByRole('switch', { name: t('calendarSync.title') });
  async function captureState(name: string, text: string) {
    await page.getByText(text).waitFor();
    await app.scrollBy(3000);
    await capture(name);
  }
  await app.navigate('Tabs', { screen: 'Calendar' });
  await app.runControl('denyCalendar');
  await toggle.click();
  await captureState('denied', t('calendarSync.problems.denied'));

  await app.evaluate(({ fakes: { calendar } }) => {
    calendar.permission.status = 'granted';
    calendar.isRefusingCalendar = true;
  });
  await toggle.click();
  await captureState('refused', t('calendarSync.problems.refused'));

  await app.evaluate(({ fakes }) => void (fakes.calendar.isRefusingCalendar = false));
  await toggle.click();
  await captureState('on', t('calendarSync.status.synced'));

  await app.runControl('expirePro');
  await captureState('paused', t('calendarSync.status.paused'));
});

defineScene('stress', { documents: 'stress' }, async ({ app, page, t, capture }) => {
  await app.evaluate(({ services }, input) => {
    const title =
      'Consorzio Interregionale per le Infrastrutture e i Servizi Ambientali Soc. Coop.';
    return services.deadlineService.createDeadline({ ...input, title, amountCents: 9_999_999_999 });
  }, MANUAL_DEADLINE);
  await app.navigate('Tabs', { screen: 'Calendar', params: { date: MANUAL_DEADLINE.date } });
  await page.getByTestId('deadline-row').first().waitFor();
  await capture();
  await app.scrollBy(450);
  await capture('list');

  await app.runControl('failDatabaseReads');
  await page.getByRole('button', { name: t('calendar.nextMonth') }).click();
  await page.getByRole('button', { name: t('common.tryAgain') }).waitFor();
  await capture('error');
});
