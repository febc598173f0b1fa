import type { overviewText as english } from '../en/overview';

export const overviewText: typeof english = {
  overline: 'Le tue fatture',
  title: 'Riepilogo',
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
    'Semplici somme delle fatture su questo telefono, per data del documento. Le note di credito sono sottratte e le autofatture escluse.',
  empty: {
    title: 'Nessuna fattura in questo periodo',
    message: 'Scegli un altro periodo o tocca un mese nel grafico.',
  },
};
