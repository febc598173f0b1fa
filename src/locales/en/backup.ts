export const backupText = {
  passphrase: 'Passphrase',
  export: {
    lastBackup: 'Last backup',
    never: 'None yet',
    contents:
      'One encrypted file with your documents, their originals, contacts, deadlines and tags. Mail passwords are left out.',
    passphraseHelper: 'At least {{length}} characters. A few unrelated words work well.',
    confirmation: 'Repeat the passphrase',
    tooShort: 'Use at least {{length}} characters.',
    mismatch: 'The two passphrases are different.',
    keepPassphrase: {
      title: 'Keep it somewhere safe',
      message: 'Faldone does not store the passphrase, and nobody can open the backup without it.',
    },
    start: 'Create backup',
    running: 'Encrypting your backup',
    created: {
      title: 'Backup created',
      message: 'Check that it arrived where you sent it, and keep a copy outside this phone.',
    },
    unreadable_one:
      '{{count}} original file is damaged on this phone and was left out. Its data is in the backup.',
    unreadable_other:
      '{{count}} original files are damaged on this phone and were left out. Their data is in the backup.',
  },
  import: {
    headline: 'Bring your archive back',
    introduction:
      'Choose a .faldone file exported from this or another phone, then enter its passphrase.',
    pickFile: 'Choose the backup file',
    changeFile: 'Change',
    pickerFailed: 'The file could not be opened. If it is in the cloud, download it first.',
    replaces: {
      title: 'The backup replaces the archive on this phone',
      message:
        'Nothing changes until it has been read in full. Mail passwords must be entered again.',
    },
    start: 'Restore',
    confirmation: {
      title: 'Replace your archive?',
      message: 'Everything added or changed on this phone since the backup was made will be lost.',
      confirmLabel: 'Replace',
    },
    running: 'Restoring your archive',
    restored: 'Backup restored',
  },
  errors: {
    'passphrase-empty': 'Enter the passphrase.',
    'passphrase-wrong': 'The passphrase is wrong, or this file is not a Faldone backup.',
    'backup-damaged':
      'This backup is incomplete or has been altered. Copy it again, or choose another. Nothing was changed.',
    'backup-too-new':
      'A newer version of Faldone made this backup. Update the app and try again. Nothing was changed.',
    'storage-failed':
      'This phone could not store the data. Free some space and try again. Nothing was changed.',
    'share-failed': 'The share sheet did not open, so the backup was not saved. Try again.',
    stopped: 'Stopped. Nothing was changed.',
  },
};
