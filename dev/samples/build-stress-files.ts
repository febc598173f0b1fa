import { addCalendarDays, type IsoDate } from '@/lib/dates';

import {
  buildInvoiceBytes,
  DEFAULT_SUPPLIER,
  type InvoiceOptions,
} from '../../test/builders/invoice';
import { PARTIES } from './sample-parties';
import type { SampleFile } from './sample.types';

/** 80 characters, the most that `Denominazione` allows. */
const LONGEST_NAME =
  'Consorzio Interregionale Cooperative Arti Grafiche e Cartotecniche Riunite Scarl';

/** Builds received invoices that test layouts: the longest name, a large total and 300 lines. */
export function buildStressFiles(today: IsoDate): SampleFile[] {
  const invoices: InvoiceOptions[] = [
    {
      number: 'FT/0000012345/VR-NE',
      date: today,
      // With 22% VAT the total is 99,999,999.99.
      lines: [{ description: 'Impianto completo di stampa rotativa', unitPrice: '81967213.11' }],
    },
    {
      number: '300',
      date: addCalendarDays(today, -1),
      lines: Array.from({ length: 300 }, (_, index) => ({
        description: `Carta naturale avorio da ${80 + index} g/m², risma da 250 fogli`,
        quantity: 1 + (index % 9),
        unitPrice: 12 + index / 4,
      })),
    },
  ];
  return invoices.map((invoice, index) => ({
    name: `${DEFAULT_SUPPLIER.vatId}_S000${index + 1}.xml`,
    bytes: buildInvoiceBytes({
      ...invoice,
      supplier: { name: LONGEST_NAME },
      customer: PARTIES.owner,
    }),
  }));
}
