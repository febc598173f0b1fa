export const adsText = {
  overline: 'Faldone PRO',
  openPaywall: 'Shows the PRO plans, which have no ads',
  promotions: {
    'documents-list': 'Let invoices arrive from your PEC mailbox on their own',
    'contacts-list': 'Tag your documents and handle many at once',
    'calendar-list': 'See your deadlines in your phone’s calendar',
  },
};
