export const archiveText = {
  missingKey: {
    title: 'The key to your archive is missing',
    message:
      'This can happen after a phone is restored or replaced. Without the key, the documents stored here cannot be read. Import a backup, or start again with an empty archive.',
  },
  reset: 'Reset and start again',
  failures: {
    'storage-unavailable': {
      title: 'Your archive could not be opened',
      message:
        'The phone’s storage did not respond. Check that there is free space, then try again or restart the phone.',
    },
    'encryption-inactive': {
      title: 'Encryption is not available',
      message:
        'This copy of Faldone cannot encrypt your archive, so it stores nothing. Update the app from the store.',
    },
    'database-too-new': {
      title: 'Update Faldone',
      message:
        'A newer version of the app saved this archive. Your documents are intact and will open after the update.',
    },
    'database-unreadable': {
      title: 'Your archive cannot be read',
      message: 'Its file may be damaged. Try again; if that does not help, import a backup.',
    },
  },
  deleteAll: {
    title: 'Delete all data?',
    message:
      'Every document, contact, deadline, mail account and setting is removed from this phone. This cannot be undone. Backups that you exported and your subscription are not affected.',
    confirmLabel: 'Delete everything',
  },
};
