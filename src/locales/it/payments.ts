import type { paymentsText as english } from '../en/payments';

export const paymentsText: typeof english = {
  title: 'Pagamento',
  status: 'Stato del pagamento',
  creditStatus: { unpaid: 'Aperta', partial: 'Saldata in parte', paid: 'Saldata' },
  figures: {
    due: 'Scadenza',
    nextDue: 'Prossima rata',
    status: 'Stato',
    nothingPayable: 'Niente da pagare',
    received: 'Da pagare',
    issued: 'Da incassare',
    credit: 'Da saldare',
  },
  dueToday: 'Oggi',
  dueIn_one: 'Domani',
  dueIn_other: 'Tra {{count}} giorni',
  overdueBy_one: 'Scaduta ieri',
  overdueBy_other: '{{count}} giorni fa',
  noDueDate: 'Senza scadenza',
  estimatedDueDate: 'Calcolata dalla data della fattura',
  statedDueDate: 'In fattura: {{date}}',
  paidSoFar: 'Già pagati: {{amount}}',
  paymentCode: 'Codice di pagamento {{value}}',
  beneficiaryName: 'Beneficiario: {{value}}',
  partialAmountReplaced: 'L’importo parziale di {{amount}} è stato sostituito',
  noPaymentData: 'La fattura non indica modalità di pagamento né scadenze.',
  selfInvoice: 'È un’autofattura: Faldone non le assegna importi da pagare né scadenze.',
  credit: 'È un credito: non ha scadenze e resta aperto finché non lo segni come saldato.',
  handling: {
    'direct-debit': 'Il fornitore addebita l’importo sul tuo conto. Non serve un bonifico.',
    'bank-collection':
      'Il fornitore emette una RiBa, che si paga tramite la tua banca. Non serve un bonifico.',
  },
  amountPrompt: {
    title: 'Quanto è stato pagato?',
    creditTitle: 'Quanto è stato saldato?',
    message: 'L’importo complessivo è di {{amount}}.',
    label: 'Importo parziale',
    invalid: 'Inserisci un importo maggiore di zero, ad esempio {{example}}.',
    tooLarge: 'Non può superare {{amount}}.',
  },
  iban: {
    label: 'IBAN',
    invalidTitle: 'Questo IBAN non è valido',
    invalidMessage:
      'L’IBAN che finisce con {{ending}} non supera il controllo formale: forse c’è un errore di battitura.',
    changedTitle: 'Nuovo IBAN per questo fornitore',
    changedMessage_one:
      'In una fattura precedente finiva con {{previousEnding}}, qui con {{ending}}. Chiedi conferma al fornitore prima di pagare.',
    changedMessage_other:
      'In {{count}} fatture precedenti finiva con {{previousEnding}}, qui con {{ending}}. Chiedi conferma al fornitore prima di pagare.',
    changedBankMessage:
      'Le fatture precedenti usavano {{previousIban}}, uguale solo nelle ultime cifre. Chiedi conferma al fornitore prima di pagare.',
    notices: {
      'iban-invalid': 'L’IBAN in fattura non è valido.',
      'iban-changed': 'IBAN diverso dalle altre fatture.',
    },
    confirm: 'Questo IBAN è corretto',
    confirmTitle: 'Questo IBAN è corretto?',
    confirmMessage: '{{iban}}\n\nFaldone non te lo segnalerà più per questo fornitore.',
    confirmAction: 'È corretto',
    copyAnyway: 'Copia comunque',
  },
  sheet: {
    open: 'Paga',
    title: 'Paga {{amount}}',
    instalment: 'Rata {{number}} di {{count}}',
    due: 'Scadenza {{date}}',
    beneficiary: 'Beneficiario',
    amount: 'Importo',
    reference: 'Causale',
    qrCode: 'Codice QR SEPA per questo bonifico',
    noQrCode: 'Il codice QR SEPA richiede un importo in euro e un IBAN SEPA valido.',
    noIban: 'La fattura non indica un IBAN. Chiedilo al fornitore.',
    invalidSignature:
      'Il file potrebbe essere stato modificato dopo la firma. Chiedi conferma al fornitore prima di pagare.',
    showDetails: 'Mostra comunque',
    markPaid: 'Segna come pagata',
    markInstalmentPaid: 'Segna la rata come pagata',
  },
};
