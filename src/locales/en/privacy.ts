export const privacyText = {
  title: 'Privacy',
  summary: {
    overline: 'Our guarantee',
    title: 'Your documents are never used for advertising.',
    text: 'Faldone has no account, no server and no usage tracking. We cannot see what you keep in it.',
  },
  sections: {
    storage: {
      title: 'What is stored where',
      archive: {
        title: 'Documents, contacts and deadlines',
        text: 'Encrypted on this phone, with your VAT ID and your searches. They are left out of iCloud and Google backups.',
      },
      keys: {
        title: 'Keys and mail passwords',
        text: 'In the phone’s protected storage. They are never part of a backup.',
      },
      preferences: {
        title: 'Preferences',
        text: 'Language, appearance, sort order, app lock, your last known subscription status and the date you accepted the legal notes are stored unencrypted.',
      },
      cache: {
        title: 'Temporary copies',
        text: 'Opening or sharing a file makes an unencrypted copy. It is removed the next time Faldone starts, or when you clear the cache.',
      },
      reminders: {
        title: 'Reminders',
        text: 'The phone schedules them and can show them on its lock screen, so they carry no names or amounts.',
      },
    },
    ads: {
      title: 'What an ad is given',
      slot: {
        title: 'Only the name of its space',
        text: 'Such as “documents list”: no names, amounts or searches. The only ads are for Faldone PRO, and they are built into the app.',
      },
    },
    network: {
      title: 'The only times the network is used',
      mail: {
        title: 'Reading your mailbox',
        text: 'If you add a mail account, the phone connects straight to your provider to download messages.',
      },
      store: {
        title: 'Checking the subscription',
        text: 'Faldone asks the phone’s app store for prices, purchases and the state of your subscription. The store receives no documents.',
      },
    },
    sharing: {
      title: 'Only when you choose',
      files: {
        title: 'Sharing and backups',
        text: 'A file goes only where you send it. A backup is encrypted with your passphrase; PDFs and other exports are not.',
      },
      otherApps: {
        title: 'Calendar, contacts and clipboard',
        text: 'Deadlines you sync, contacts you save and text you copy pass to the phone, which may sync them with your accounts.',
      },
    },
  },
};
