export const proText = {
  name: 'Faldone PRO',
  headline: 'Invoices that\nfile themselves.',
  benefits: {
    mail: 'Automatic import from PEC and IMAP',
    calendar: 'Deadlines in your phone’s calendar',
    tags: 'Tags and bulk actions',
    accountant: 'Export for your accountant',
    ads: 'No ads',
  },
  plans: { annual: 'Annual', monthly: 'Monthly' },
  planList: 'Plans',
  price: { annual: '{{price}} / year', monthly: '{{price}} / month' },
  monthlyEquivalent: '{{price}} a month',
  cancelAnyTime: 'Cancel any time',
  trialOffer: {
    annual: 'Free for 30 days, then {{price}} a year.',
    monthly: 'Free for 30 days, then {{price}} a month.',
  },
  renewalTerms:
    'Billed to your store account. Renews automatically unless cancelled at least 24 hours before. Your documents stay yours if you cancel.',
  termsLink: 'Terms of use',
  privacyLink: 'Privacy policy',
  buy: 'Buy · {{price}}',
  buyWithTrial: 'Buy · first 30 days free',
  restore: 'Restore',
  restorePurchases: 'Restore purchases',
  manage: 'Manage subscription',
  activated: 'PRO is active. Thank you!',
  lapsed: 'Your PRO subscription has ended, so nothing was changed.',
  manageFailed: 'The store did not open. Manage the subscription in the store’s own app.',
  notices: {
    slow: {
      title: 'The store is slow to answer',
      message: 'The prices appear as soon as it does. You can also try again.',
    },
    unreachable: {
      title: 'The store cannot be reached',
      message: 'Check your connection and try again. Your documents work offline as usual.',
    },
    failed: {
      title: 'The purchase did not go through',
      message: 'Check your connection and try again. If you were charged, tap Restore.',
    },
    pending: {
      title: 'Waiting for approval',
      message: 'PRO starts by itself once the store confirms the payment. You can close this page.',
    },
    unconfirmed: {
      title: 'The store has not confirmed yet',
      message: 'Your purchase went through. If PRO does not start in a moment, tap Restore.',
    },
    'nothing-to-restore': {
      title: 'Nothing to restore',
      message: 'This store account has no active subscription to Faldone PRO.',
    },
    'restore-failed': {
      title: 'Purchases were not restored',
      message: 'The store did not answer. Check your connection and try again.',
    },
  },
  subscription: {
    title: 'Subscription',
    free: 'Free version',
    upgrade: 'Get Faldone PRO',
    upgradeDescription: 'PEC import, calendar sync, tags and no ads',
    subscribed: 'You already have PRO',
    active: 'Active',
    plan: { annual: 'Annual plan', monthly: 'Monthly plan' },
    trialUntil: 'Free trial until {{date}}',
    activeUntil: 'Current period ends on {{date}}',
    awaitingRenewal: 'Waiting for the store to confirm the renewal',
  },
};
