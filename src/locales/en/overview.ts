export const overviewText = {
  overline: 'Your invoices',
  title: 'Overview',
  chartTitle: 'Totals by month',
  directions: { issued: 'Issued', received: 'Received' },
  figures: {
    taxableCents: 'Taxable amount',
    vatCents: 'VAT',
    totalCents: 'Total',
    withholdingCents: 'Withholding',
  },
  largest: { issued: 'Largest customers', received: 'Largest suppliers' },
  method:
    'Plain sums of the invoices on this phone, by invoice date. Credit notes are subtracted and self-invoices are left out.',
  empty: {
    title: 'No invoices in this period',
    message: 'Choose another period or tap a month.',
  },
};
