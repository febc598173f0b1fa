import { addCalendarDays, type IsoDate } from '@/lib/dates';

import type { PartyOptions } from '../../test/builders/invoice-options';
import { IBANS, PARTIES, SIGNERS } from './sample-parties';
import type { SampleInvoice } from './sample.types';

type Commission = [
  daysAgo: number,
  customer: PartyOptions,
  description: string,
  fee: number,
  overrides?: Partial<SampleInvoice> & { vatNature?: string },
];

const PAYMENT = { iban: IBANS.owner, beneficiary: PARTIES.owner.name };
const FEE_NOTE = { documentType: 'TD06', pensionFund: { rate: 4 }, withholding: { rate: 20 } };

const { agency, foundry, museum, publisher, winery } = PARTIES;

/** Oldest first, which is the order of their numbers. */
function listCommissions(today: IsoDate): Commission[] {
  return [
    [388, winery, 'Biglietti di auguri e confezioni natalizie', 900, FEE_NOTE],
    [362, agency, 'Impaginazione del bilancio sociale', 2400],
    [338, publisher, 'Copertine della collana Maree', 1500, FEE_NOTE],
    [312, winery, 'Etichette della linea Riserva', 2800, FEE_NOTE],
    [290, agency, 'Allestimento grafico dello stand', 1900],
    [271, publisher, 'Impaginazione di due romanzi', 1100, FEE_NOTE],
    [249, agency, 'Campagna affissioni di primavera', 3200],
    [228, winery, 'Brochure per le visite in cantina', 1250, FEE_NOTE],
    [205, publisher, 'Catalogo delle novità', 1700, FEE_NOTE],
    [183, agency, 'Icone e illustrazioni per il sito', 2100],
    [
      160,
      museum,
      'Identità visiva della mostra Filigrane',
      4200,
      {
        format: 'FPA12',
        splitPayment: true,
        references: [{ number: 'DET-212', cig: 'Z9A3C41F07', cup: 'I39J26000120004' }],
        envelope: SIGNERS.owner,
        sdiReceipt: 'delivered',
      },
    ],
    [139, winery, 'Manifesto della festa della vendemmia', 650, FEE_NOTE],
    [
      118,
      foundry,
      'Type specimen design',
      1800,
      { currency: 'USD', vatNature: 'N2.1', stampDuty: 2 },
    ],
    [97, agency, 'Presentazione aziendale', 1450],
    [
      76,
      publisher,
      'Docenza al corso di grafica editoriale',
      960,
      { ...FEE_NOTE, vatNature: 'N4', stampDuty: 2 },
    ],
    [55, winery, 'Astucci per la linea Riserva', 1600, { ...FEE_NOTE, sdiReceipt: 'rejected' }],
    [52, winery, 'Astucci per la linea Riserva', 1600, { ...FEE_NOTE, sdiReceipt: 'delivered' }],
    [23, publisher, 'Copertine delle strenne', 1300, { ...FEE_NOTE, sdiReceipt: 'delivered' }],
    [
      5,
      agency,
      'Nuova identità visiva e manuale del marchio',
      5000,
      {
        payments: [-3, 19].map((dayCount) => ({
          ...PAYMENT,
          dueDate: addCalendarDays(today, dayCount),
        })),
        sdiReceipt: 'delivered',
      },
    ],
  ];
}

export function listIssuedInvoices(today: IsoDate): SampleInvoice[] {
  const countsByYear = new Map<string, number>();
  return listCommissions(today).map(([daysAgo, customer, description, unitPrice, overrides]) => {
    const { vatNature, ...options } = overrides ?? {};
    const date = addCalendarDays(today, -daysAgo);
    const year = date.slice(0, 4);
    const sequence = (countsByYear.get(year) ?? 0) + 1;
    countsByYear.set(year, sequence);
    return {
      supplier: PARTIES.owner,
      customer,
      number: `${sequence}/${year}`,
      date,
      lines: [{ description, unitPrice, vatNature }],
      payments: [PAYMENT],
      ...options,
    };
  });
}
