export const onboardingText = {
  headline: 'Your invoices,\non your phone',
  headlineEmphasis: 'and nowhere else.',
  localFirst: {
    title: 'Encrypted on this phone',
    text: 'No account and no cloud. Everything opens offline.',
  },
  noAdvertising: {
    title: 'Never used for advertising',
    text: 'Ads learn nothing about your documents.',
  },
  updated: {
    title: 'The legal notes have changed',
    message: 'Read the new text and accept it to continue. Your documents are as you left them.',
  },
  archiveReady: { title: 'Your archive is ready', message: 'Accept to open it.' },
  accept: 'Accept',
  failed: 'Your acceptance could not be saved. Check the free space on this phone and try again.',
};
