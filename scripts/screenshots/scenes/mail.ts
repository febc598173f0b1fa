import { TEST_MAIL_ACCOUNT } from '../../../dev/mail.fake';
import type { Preview } from '../../../test/e2e/preview-driver';
import { defineScene } from '../define-scene';

function addAccount(app: Preview, overrides: Partial<typeof TEST_MAIL_ACCOUNT> = {}) {
  return app.evaluate(
    ({ services }, values) => services.mailAccountService.saveAccount(null, values),
    { ...TEST_MAIL_ACCOUNT, ...overrides },
  );
}

defineScene('form', { isPro: true }, async ({ app, page, t, capture }) => {
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const fill = (label: string, text: string) => page.getByLabel(label, { exact: true }).fill(text);

  await app.navigate('MailAccounts');
  await page.getByText(t('mail.empty.title')).waitFor();
  await capture('no-accounts');
  await press(t('mail.addAccount'));
  await capture('new');
  await press(t('common.save'));
  await capture('invalid');

  await page.getByRole('switch', { name: t('mail.form.tls') }).click();
  await capture('tls-confirmation');
  await press(t('mail.form.tlsConfirmation.confirm'));
  await app.scrollBy(2000);
  await capture('options');

  await page.getByText('Aruba', { exact: true }).click();
  await fill(t('mail.form.username'), TEST_MAIL_ACCOUNT.username);
  await fill(t('mail.form.password'), 'wrong');
  await press(t('mail.form.test'));
  await page.getByText(t('mail.errors.authentication-failed.title')).waitFor();
  await capture('refused');
  await fill(t('mail.form.password'), TEST_MAIL_ACCOUNT.password);
  await press(t('mail.form.test'));
  await page.getByText(t('mail.form.testSucceeded')).waitFor();
  await capture('connected');
});

defineScene('sync', { isPro: true }, async ({ app, page, t, capture }) => {
  const syncNow = () => page.getByRole('button', { name: t('mail.sync.start') }).click();

  await addAccount(app);
  await app.navigate('MailAccounts');
  await page.getByText(t('mail.account.neverSynced'), { exact: true }).waitFor();
  await capture('never');

  await app.runControl('mailSlow');
  await syncNow();
  await page.getByText(t('mail.sync.progress', { processed: 2, pending: 4 })).waitFor();
  await capture('progress');
  await page.getByText(t('mail.sync.completed')).waitFor();
  await capture('result');
  await app.scrollBy(2000);
  await capture('failures');

  await page.getByRole('button', { name: t('mail.failures.dismiss') }).click();
  await app.runControl('mailRefused');
  await syncNow();
  await page.getByText(t('mail.account.paused')).waitFor();
  await capture('paused');

  await app.runControl('goOffline');
  await syncNow();
  await page.getByText(t('mail.errors.offline.title')).waitFor();
  await capture('offline');
});

defineScene('accounts', { isPro: true }, async ({ app, page, t, capture }) => {
  await addAccount(app, {
    label: 'Cooperativa Agricola Produttori Riuniti della Valpolicella e del Garda Orientale',
    username: 'amministrazione.fornitori@cooperativa-agricola-produttori.example',
    folder: 'Contabilità/Fatture',
    isPec: false,
    isTlsEnabled: false,
  });
  await app.runControl('mailUnreachable');
  await app.evaluate(({ services }) => services.mailSyncService.syncAutomatically());
  await addAccount(app, { label: '' });
  await app.navigate('MailAccounts');
  await page.getByText(t('mail.errors.unreachable.title')).waitFor();
  await app.scrollBy(170);
  await capture('unreachable');

  await app.runControl('expirePro');
  await page.getByText(t('mail.locked.title')).scrollIntoViewIfNeeded();
  await capture('locked');
  await page
    .getByRole('button', { name: t('common.moreActions') })
    .last()
    .click();
  await capture('actions');
  await page.getByText(t('mail.account.delete')).click();
  await capture('delete');
});

defineScene('states', {}, async ({ app, page, t, capture }) => {
  await app.navigate('MailAccounts');
  await page.getByText(t('mail.empty.title')).waitFor();
  await capture('free');

  await app.runControl('activatePro');
  await addAccount(app);
  await page.getByRole('button', { name: t('common.moreActions') }).click();
  await page.getByRole('button', { name: t('mail.account.edit') }).click();
  await page.getByText(t('mail.form.passwordKeptHint')).waitFor();
  await capture('edit');

  await app.navigate('MailAccountForm', { accountId: 'deleted' });
  await page.getByText(t('mail.account.notFound')).waitFor();
  await capture('not-found');
});

defineScene('load', { isPro: true }, async ({ app, page, t, capture }) => {
  await addAccount(app);
  await app.evaluate(({ services }) => {
    services.mailAccountService.countSyncedEmails = () => new Promise(() => undefined);
  });
  await app.navigate('MailAccounts');
  await page.getByText(t('mail.account.lastSync')).waitFor();
  await capture('pending');

  await page.getByRole('button', { name: t('common.back') }).click();
  await app.evaluate(({ services }) => {
    services.mailAccountService.listAccounts = () => Promise.reject(new Error('disk I/O error'));
  });
  await app.navigate('MailAccounts');
  // A write makes the screen's query run again.
  await addAccount(app, { username: 'second@pec.example' });
  await page.getByText(t('common.loadFailed.title')).waitFor();
  await capture('error');
});
