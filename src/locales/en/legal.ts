// A change in the meaning of the disclaimer also raises DISCLAIMER_VERSION.
const shortDisclaimer =
  'Faldone gives no tax, accounting or legal advice and does not replace a compliant digital preservation service.';

export const legalText = {
  disclaimer: {
    title: 'An organiser, not an adviser',
    text: `${shortDisclaimer} You remain responsible for your documents.`,
  },
  shortDisclaimer,
  title: 'Legal notes',
  appVersion: 'App version',
  accepted: 'Accepted',
  notAccepted: 'Not yet',
  textVersion: 'Text version',
  scope: {
    title: 'What the app shows',
    invoices: {
      title: 'Figures come from your files',
      text: 'Totals, due dates and warnings are read or calculated from the files you import. A PDF is a courtesy copy: the original is the file you imported.',
    },
    signatures: {
      title: 'Signatures are checked on this phone',
      text: 'The check uses the list of trusted providers included in the app and does not look for revoked certificates. It is not a qualified validation service.',
    },
  },
  subscription: {
    title: 'PRO subscription terms',
    payment: {
      title: 'Payment and renewal',
      text: 'PRO is a monthly or annual subscription, charged to your store account at the price shown before you buy. It renews automatically unless you cancel at least 24 hours before the period ends.',
    },
    trial: {
      title: 'Free trial',
      text: 'New subscribers start with a free trial. The first charge is made when it ends, unless you have cancelled.',
    },
    cancellation: {
      title: 'Cancellation and refunds',
      text: 'You cancel in the subscriptions of your store account, and the store handles refunds. PRO lasts until the end of the paid period, and your documents stay yours afterwards.',
    },
  },
  licenses: {
    title: 'Open-source licences',
    packageCount_one: '{{count}} package',
    packageCount_other: '{{count}} packages',
  },
};
