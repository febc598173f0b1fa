import type { overviewText as english } from '../en/overview';

export const overviewText: typeof english = {
  overline: 'Le tue fatture',
  title: 'Panoramica',
  chartTitle: 'Totali per mese',
  directions: { issued: 'Emesse', received: 'Ricevute' },
  figures: {
    taxableCents: 'Imponibile',
    vatCents: 'IVA',
    totalCents: 'Totale',
    withholdingCents: 'Ritenute',
  },
  largest: { issued: 'Principali clienti', received: 'Principali fornitori' },
  method:
    'Gli importi sono la somma delle fatture in archivio, in base alla data del documento. Le note di credito sono sottratte e le autofatture escluse.',
  empty: {
    title: 'Nessuna fattura in questo periodo',
    message: 'Scegli un altro periodo o tocca un mese nel grafico.',
  },
};
