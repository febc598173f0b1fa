import type { proText as english } from '../en/pro';

export const proText: typeof english = {
  name: 'Faldone PRO',
  headline: 'Le fatture\narrivano da\u00a0sole.',
  benefits: {
    mail: 'Importazione da PEC ed email',
    calendar: 'Scadenze nel tuo calendario',
    tags: 'Etichette e selezione multipla',
    accountant: 'Esportazione per il commercialista',
    ads: 'Nessuna pubblicità',
  },
  plans: { annual: 'Annuale', monthly: 'Mensile' },
  planList: 'Piani',
  price: { annual: '{{price}} / anno', monthly: '{{price}} / mese' },
  monthlyEquivalent: '{{price}} al mese',
  cancelAnyTime: 'Disdici quando vuoi',
  trialOffer: {
    annual: 'Gratis per 30 giorni, poi {{price}} all’anno.',
    monthly: 'Gratis per 30 giorni, poi {{price}} al mese.',
  },
  renewalTerms:
    'Paghi con l’account dello store. Il rinnovo è automatico, salvo disdetta almeno 24 ore prima. Se disdici, i documenti restano tuoi.',
  termsLink: 'Termini d’uso',
  privacyLink: 'Informativa privacy',
  buy: 'Acquista · {{price}}',
  buyWithTrial: 'Acquista · 30 giorni gratis',
  restore: 'Ripristina',
  restorePurchases: 'Ripristina gli acquisti',
  manage: 'Gestisci l’abbonamento',
  activated: 'PRO è attivo. Grazie!',
  lapsed: 'L’abbonamento PRO è scaduto, quindi la modifica non è stata fatta.',
  manageFailed: 'Non è stato possibile aprire lo store. Aprilo tu per gestire l’abbonamento.',
  notices: {
    slow: {
      title: 'Lo store tarda a rispondere',
      message: 'I prezzi compaiono appena risponde. Puoi anche riprovare.',
    },
    unreachable: {
      title: 'Store non raggiungibile',
      message: 'Controlla la connessione e riprova. I tuoi documenti restano disponibili offline.',
    },
    failed: {
      title: 'Acquisto non riuscito',
      message: 'Controlla la connessione e riprova. Se vedi un addebito, tocca Ripristina.',
    },
    pending: {
      title: 'In attesa di approvazione',
      message:
        'PRO si attiva da solo appena lo store conferma il pagamento. Puoi chiudere questa pagina.',
    },
    unconfirmed: {
      title: 'Manca la conferma dello store',
      message: 'L’acquisto è riuscito. Se PRO non si attiva a breve, tocca Ripristina.',
    },
    'nothing-to-restore': {
      title: 'Niente da ripristinare',
      message: 'Questo account dello store non ha un abbonamento attivo a Faldone PRO.',
    },
    'restore-failed': {
      title: 'Ripristino non riuscito',
      message: 'Lo store non ha risposto. Controlla la connessione e riprova.',
    },
  },
  subscription: {
    title: 'Abbonamento',
    free: 'Versione gratuita',
    upgrade: 'Passa a Faldone PRO',
    upgradeDescription: 'PEC, calendario, etichette e niente pubblicità',
    subscribed: 'Hai già PRO',
    active: 'Attivo',
    plan: { annual: 'Piano annuale', monthly: 'Piano mensile' },
    trialUntil: 'Prova gratuita fino al {{date}}',
    activeUntil: 'Attivo fino al {{date}}',
    awaitingRenewal: 'In attesa della conferma del rinnovo',
  },
};
