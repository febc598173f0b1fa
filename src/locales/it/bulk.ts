import type { bulkText as english } from '../en/bulk';

export const bulkText: typeof english = {
  selectedCount_one: '{{count}} selezionato',
  selectedCount_other: '{{count}} selezionati',
  selectAll: 'Tutti',
  selectAllResults: 'Seleziona tutti i risultati',
  actions: { tag: 'Etichetta', status: 'Stato', pdf: 'PDF' },
  statusTitle: 'Stato del pagamento',
  mark: { paid: 'Segna come pagate', unpaid: 'Segna come non pagate' },
  unpaidDescription: 'Azzera anche i pagamenti parziali',
  marked: {
    paid_one: '{{count}} fattura segnata come pagata',
    paid_other: '{{count}} fatture segnate come pagate',
    unpaid_one: '{{count}} fattura segnata come non pagata',
    unpaid_other: '{{count}} fatture segnate come non pagate',
  },
  nothingChanged: 'Non c’era nulla da modificare',
  undone: 'Modifica annullata',
  saving: 'Salvataggio in corso',
  exporting: 'Creazione dei PDF',
  deleting: 'Eliminazione dei documenti',
  skipped_one: '{{count}} documento non ha un PDF ed è stato escluso',
  skipped_other: '{{count}} documenti non hanno un PDF e sono stati esclusi',
  paidUpTo: {
    title: 'Segna come pagate fino a una data',
    overdueCount_one: '{{count}} fattura scaduta',
    overdueCount_other: '{{count}} fatture scadute',
    date: 'Fino al giorno (incluso)',
    explanation:
      'Vale per tutte le fatture di questo elenco, anche quelle emesse. Le rate successive restano da saldare. Se manca la scadenza, conta la data del documento.',
    submit_one: 'Aggiorna {{count}} fattura',
    submit_other: 'Aggiorna {{count}} fatture',
    nothingDue: 'Nessuna scadenza entro questa data',
    result_one: '{{count}} fattura segnata come pagata fino al {{date}}',
    result_other: '{{count}} fatture segnate come pagate fino al {{date}}',
  },
};
