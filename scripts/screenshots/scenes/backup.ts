import { defineScene } from '../define-scene';

const PASSPHRASE = 'tre parole a caso';

defineScene('round-trip', { documents: 'samples' }, async ({ app, page, t, capture }) => {
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  const passphraseField = page.getByLabel(t('backup.passphrase'), { exact: true }).last();

  await app.navigate('ExportBackup');
  await page.getByText(t('backup.export.never')).waitFor();
  await capture('export');
  await passphraseField.fill('corta');
  await pressButton(t('backup.export.start'));
  await page.getByText(t('backup.export.mismatch')).waitFor();
  await capture('export-invalid');
  await passphraseField.fill(PASSPHRASE);
  await page.getByLabel(t('backup.export.confirmation'), { exact: true }).fill(PASSPHRASE);
  await pressButton(t('backup.export.start'));
  await page.getByText(t('backup.export.created.title')).waitFor();
  await capture('exported');

  const content = await app.evaluate(({ fakes }) => [
    ...(fakes.sharing.sharedFiles[0]?.bytes ?? []),
  ]);
  await app.queuePick([{ name: 'Faldone-2027-01-10.faldone', bytes: Uint8Array.from(content) }]);
  await app.navigate('ImportBackup');
  await page.getByText(t('backup.import.headline')).waitFor();
  await capture('import');
  await pressButton(t('backup.import.pickFile'));
  await passphraseField.fill('sbagliata');
  await pressButton(t('backup.import.start'));
  await page.getByText(t('backup.import.confirmation.title')).waitFor();
  await capture('import-confirmation');
  await pressButton(t('backup.import.confirmation.confirmLabel'));
  await page.getByText(t('backup.errors.passphrase-wrong')).waitFor();
  await capture('import-wrong-passphrase');
  await passphraseField.fill(PASSPHRASE);
  await pressButton(t('backup.import.start'));
  await pressButton(t('backup.import.confirmation.confirmLabel'));
  await page.getByText(t('backup.import.restored')).waitFor();
  await capture('restored');
});

defineScene('recovery', {}, async ({ app, page, t, capture }) => {
  await app.runControl('failSecureStorage');
  await app.runControl('restartApp');
  await page.getByText(t('archive.failures.storage-unavailable.title')).waitFor();
  await capture('storage-unavailable');

  await app.runControl('failSecureStorage');
  await app.runControl('loseKey');
  await page.getByText(t('archive.missingKey.title')).waitFor();
  await capture('missing-key');
  await page.getByRole('button', { name: t('archive.reset') }).click();
  await page.getByText(t('archive.deleteAll.title')).waitFor();
  await capture('reset');

  for (const failure of [
    'database-unreadable',
    'database-too-new',
    'encryption-inactive',
  ] as const) {
    await app.runControl('restartApp');
    await app.evaluate(
      ({ session }, code) =>
        session.archiveService.store.setState({ status: 'failed', failure: code }, true),
      failure,
    );
    await page.getByText(t(`archive.failures.${failure}.title`)).waitFor();
    await capture(failure);
  }
});
