import { addCalendarDays, type IsoDate } from '@/lib/dates';

import type { LineOptions } from '../../test/builders/invoice-options';
import { buildPdf } from '../../test/builders/pdf';
import { IBANS, PARTIES, SIGNERS } from './sample-parties';
import type { SampleInvoice } from './sample.types';

const BANK = { bankName: 'Banca del Garda', bic: 'BGARIT22' };

/** Numbered `<year>/<sequence>`. */
function buildPrinterInvoice(date: IsoDate, sequence: number, lines: LineOptions[]): SampleInvoice {
  return {
    supplier: PARTIES.printer,
    number: `${date.slice(0, 4)}/${sequence}`,
    date,
    lines,
    payments: [{ iban: IBANS.printerOld, ...BANK }],
    envelope: SIGNERS.printer,
  };
}

function listPrinterInvoices(today: IsoDate): SampleInvoice[] {
  const buildOrder = (daysAgo: number, sequence: number, description: string, unitPrice: number) =>
    buildPrinterInvoice(addCalendarDays(today, -daysAgo), sequence, [{ description, unitPrice }]);
  const creditedInvoice = buildOrder(88, 340, 'Calendari da tavolo, 200 copie', 500);

  return [
    buildOrder(352, 21, 'Biglietti da visita su carta cotone', 290),
    buildOrder(301, 96, 'Etichette per bottiglie, 3.000 pezzi', 560),
    buildOrder(268, 142, 'Locandine 50x70 a due colori', 180),
    buildOrder(214, 205, 'Pieghevoli a tre ante, 2.000 copie', 430),
    buildOrder(192, 231, 'Stampa catalogo autunno, 32 pagine', 1200),
    creditedInvoice,
    {
      ...buildOrder(62, 377, 'Storno per 40 calendari difettosi', 100),
      documentType: 'TD04',
      references: [{ type: 'invoice', number: creditedInvoice.number, date: creditedInvoice.date }],
      payments: [],
      envelope: undefined,
    },
    {
      ...buildPrinterInvoice(addCalendarDays(today, -26), 418, [
        { description: 'Stampa catalogo primavera, 48 pagine', quantity: 500, unitPrice: 2.7 },
        { description: 'Consegna', unitPrice: 150 },
      ]),
      payments: [5, 36].map((dayCount) => ({
        dueDate: addCalendarDays(today, dayCount),
        iban: IBANS.printerNew,
        ...BANK,
      })),
      deliveredBy: 'pec',
    },
  ];
}

function listRecurringInvoices(today: IsoDate): SampleInvoice[] {
  const energy = [220, 168.5, 131.2, 142.8, 187.4, 236.1].map((unitPrice, index) => {
    const date = addCalendarDays(today, -21 - index * 61);
    return {
      supplier: PARTIES.utility,
      number: `E${884_120 - index * 9_317}`,
      date,
      lines: [{ description: 'Fornitura di energia elettrica, bimestre', unitPrice }],
      payments: [{ method: 'MP19', dueDate: addCalendarDays(date, 15), iban: null }],
    };
  });
  const rent = Array.from({ length: 13 }, (_, index) => ({
    supplier: PARTIES.coworking,
    number: `CW-${1240 - index * 37}`,
    date: addCalendarDays(today, -18 - index * 30),
    lines: [
      { description: 'Postazione fissa, canone mensile', unitPrice: 210 },
      { description: 'Sala riunioni', quantity: 1 + (index % 4), unit: 'ore', unitPrice: 15 },
    ],
    payments: [{ iban: IBANS.coworking }],
  }));
  const internet = Array.from({ length: 6 }, (_, index) => ({
    supplier: PARTIES.carrier,
    number: `FS${507_733 - index * 6_204}`,
    date: addCalendarDays(today, -40 - index * 61),
    lines: [{ description: 'Fibra e linea mobile', quantity: 2, unit: 'mesi', unitPrice: 34.9 }],
    payments: [{ method: 'MP08', iban: null }],
  }));
  const supplies = [64, 38.5, 112, 27.9, 81.4, 46, 93.2].map((unitPrice, index) => ({
    supplier: PARTIES.stationer,
    number: String(470 - index * 58),
    date: addCalendarDays(today, -71 - index * 43),
    lines: [{ description: 'Carta, cartoncini e cartucce per la stampante', unitPrice }],
    payments: [{ method: 'MP01', dueDate: null, iban: null }],
  }));
  return [...energy, ...rent, ...internet, ...supplies];
}

function listOccasionalInvoices(today: IsoDate): SampleInvoice[] {
  const getPastDate = (daysAgo: number) => addCalendarDays(today, -daysAgo);
  const copyShopInvoice: SampleInvoice = {
    supplier: PARTIES.copyShop,
    number: '77',
    date: getPastDate(297),
    lines: [{ description: 'Pannelli in forex per fiera', quantity: 8, unitPrice: 40 }],
    payments: [{ iban: IBANS.copyShop }],
  };
  const bindery = { supplier: PARTIES.bindery, payments: [{ iban: IBANS.bindery }] };
  const accountant = {
    supplier: PARTIES.accountant,
    documentType: 'TD06',
    pensionFund: { rate: 4, type: 'TC02' },
    withholding: { rate: 20 },
    payments: [{ iban: IBANS.accountant }],
  };

  return [
    {
      supplier: PARTIES.workshop,
      number: '27/A',
      date: getPastDate(2),
      lines: [
        { description: 'Espositori in ferro verniciato', quantity: 4, unitPrice: 385 },
        { description: 'Trasporto e montaggio', unitPrice: 279.67 },
      ],
      payments: [{ method: 'MP12', dueDate: addCalendarDays(today, 21), iban: null }],
      attachments: [
        {
          fileName: 'disegno-espositori.pdf',
          format: 'PDF',
          description: 'Scheda tecnica',
          bytes: buildPdf('Officina Belvedere\nEspositore in ferro, 60 x 40 x 160 cm'),
        },
      ],
      envelope: SIGNERS.workshop,
    },
    {
      supplier: PARTIES.workshop,
      number: '14/A',
      date: getPastDate(131),
      lines: [{ description: 'Insegna in ottone per lo studio', unitPrice: 340 }],
      payments: [{ iban: IBANS.workshop }],
      statedTotal: 424.8,
    },
    copyShopInvoice,
    // A conflicting copy: the same supplier, number and date with another price.
    { ...copyShopInvoice, lines: [{ ...copyShopInvoice.lines?.[0], unitPrice: 42 }] },
    {
      ...bindery,
      number: '12/B',
      date: getPastDate(341),
      lines: [{ description: 'Rilegatura e stampa copertine cataloghi', unitPrice: 200 }],
    },
    {
      ...bindery,
      number: '88/B',
      date: getPastDate(47),
      lines: [{ description: 'Portfolio rilegato in tela', quantity: 3, unitPrice: 55 }],
      envelope: { ...SIGNERS.bindery, isContentAltered: true },
    },
    {
      ...accountant,
      number: '164',
      date: getPastDate(176),
      lines: [{ description: 'Dichiarazione dei redditi', unitPrice: 450 }],
      envelope: SIGNERS.accountant,
    },
    {
      ...accountant,
      number: '309',
      date: getPastDate(11),
      lines: [{ description: 'Tenuta della contabilità, secondo semestre', unitPrice: 600 }],
      envelope: { ...SIGNERS.accountant, isIssuerUntrusted: true },
    },
    {
      supplier: PARTIES.stationer,
      format: 'FSM10',
      number: '512',
      date: getPastDate(33),
      lines: [{ description: 'Pennarelli e blocchi da schizzo', unitPrice: 50 }],
      deliveredBy: 'html-email',
    },
    {
      supplier: PARTIES.softwareVendor,
      documentType: 'TD17',
      number: 'AF-1',
      date: getPastDate(109),
      lines: [{ description: 'Abbonamento annuale al software di impaginazione', unitPrice: 290 }],
      payments: [],
    },
  ];
}

export function listReceivedInvoices(today: IsoDate): SampleInvoice[] {
  return [
    ...listPrinterInvoices(today),
    ...listRecurringInvoices(today),
    ...listOccasionalInvoices(today),
  ].map((invoice) => ({ ...invoice, customer: PARTIES.owner }));
}
