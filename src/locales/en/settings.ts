export const settingsText = {
  title: 'Settings',
  sections: {
    archive: 'Your archive',
    preferences: 'Preferences',
    security: 'Security',
    data: 'Backup and storage',
    about: 'About',
  },
  accountantExport: 'Export for the accountant',
  vatId: {
    title: 'Your VAT ID',
    notSet: 'Not set',
    explanation:
      'Invoices that carry this VAT ID as the supplier appear as issued, and all the others as received. Changing it updates the invoices you have already imported.',
    label: 'VAT ID',
    helper: '11 digits, with or without IT. Leave it empty if you have none.',
    problems: {
      format: 'Enter the 11 digits of a VAT ID, or a foreign one with its country code.',
      'check-digit': 'This VAT ID is not valid. One of its digits may be mistyped.',
    },
    saved: 'VAT ID saved',
    removed: 'VAT ID removed',
    suggestion: {
      title: 'Found in your invoices',
      question: 'Are you {{name}}?',
      message:
        '{{vatId}} recurs in your invoices. If it is yours, Faldone can tell the ones you issued from the ones you received.',
      use: 'Use',
      accept: 'Yes, that’s me',
      decline: 'Not me',
    },
  },
  language: { title: 'Language', system: 'Automatic', it: 'Italiano', en: 'English' },
  appearance: { title: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
  followsPhone: 'Follows the phone’s setting',
  defaultSort: 'Default sort',
  exportBackup: 'Export backup',
  lastBackup: 'Last backup: {{date}}',
  noBackup: 'No backup yet. The phone’s own backup does not include your archive.',
  importBackup: 'Import backup',
  cache: {
    title: 'Clear cache',
    subtitle: 'Temporary copies only',
    cleared: 'Cache cleared. Your documents are untouched.',
    failed: 'The cache could not be cleared. Try again.',
  },
  deleteAllData: 'Delete all data',
  crash: {
    title: 'Something went wrong',
    message:
      'Faldone could not show this screen. Everything you had saved is still in your archive.',
    restart: 'Restart Faldone',
  },
};
