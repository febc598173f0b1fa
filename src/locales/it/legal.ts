import type { legalText as english } from '../en/legal';

// A change in the meaning of the disclaimer also raises DISCLAIMER_VERSION.
const shortDisclaimer =
  'Faldone non offre consulenza fiscale, contabile o legale e non sostituisce un servizio di conservazione digitale a norma.';

export const legalText: typeof english = {
  disclaimer: {
    title: 'Un archivio, non un consulente',
    text: `${shortDisclaimer} La responsabilità dei tuoi documenti resta tua.`,
  },
  shortDisclaimer,
  title: 'Note legali',
  appVersion: 'Versione dell’app',
  accepted: 'Accettazione',
  notAccepted: 'Non ancora',
  textVersion: 'Versione',
  scope: {
    title: 'Cosa mostra l’app',
    invoices: {
      title: 'Gli importi vengono dai tuoi file',
      text: 'Totali, scadenze e avvisi sono letti o calcolati dai file che importi. Il PDF è una copia di cortesia: l’originale è il file che hai importato.',
    },
    signatures: {
      title: 'Le firme sono verificate sul telefono',
      text: 'La verifica usa l’elenco di fiducia italiano incluso nell’app e non controlla se un certificato è stato revocato. Non è un servizio di convalida qualificato.',
    },
  },
  subscription: {
    title: 'Condizioni dell’abbonamento PRO',
    payment: {
      title: 'Pagamento e rinnovo',
      text: 'PRO è un abbonamento mensile o annuale, addebitato sul tuo account dello store al prezzo indicato prima dell’acquisto. Si rinnova automaticamente, salvo disdetta almeno 24 ore prima della scadenza.',
    },
    trial: {
      title: 'Prova gratuita',
      text: 'Chi si abbona per la prima volta inizia con una prova gratuita. Il primo addebito avviene al termine della prova, salvo disdetta.',
    },
    cancellation: {
      title: 'Disdetta e rimborsi',
      text: 'Puoi disdire dagli abbonamenti del tuo account dello store, che gestisce anche i rimborsi. PRO resta attivo fino alla fine del periodo pagato e i documenti restano tuoi anche dopo.',
    },
  },
  licenses: {
    title: 'Licenze open source',
    packageCount_one: '{{count}} pacchetto',
    packageCount_other: '{{count}} pacchetti',
  },
};
