import type { mailText as english } from '../en/mail';

export const mailText: typeof english = {
  title: 'Account di posta',
  overline: 'PEC e IMAP',
  addAccount: 'Aggiungi un account',
  autoImport: 'Importazione automatica',
  autoImportHint: 'Quando apri l’app e, se il telefono lo consente, in background',
  showDocuments: 'Vedi i documenti',
  arrived_one: 'Hai 1 nuova fattura dalla posta',
  arrived_other: 'Hai {{count}} nuove fatture dalla posta',
  needsAttention: 'C’è un account di posta da controllare',
  open: 'Apri',
  empty: {
    title: 'Le fatture arrivano da\u00a0sole',
    message:
      'Collega la tua PEC o la tua email. Faldone importa i messaggi con allegati XML, P7M, EML o ZIP e lascia la casella così com’è.',
  },
  locked: {
    title: 'Per la posta serve PRO',
    message:
      'Senza abbonamento Faldone non si collega alle tue caselle. I documenti già importati restano.',
    action: 'Scopri PRO',
  },
  summary: {
    overline: 'Importate dalle tue caselle',
    emailCount_one: '1 email',
    emailCount_other: '{{count}} email',
    note: 'Il telefono si collega direttamente alle caselle, senza modificare i messaggi né segnarli come letti.',
  },
  account: {
    pec: 'PEC',
    imap: 'IMAP',
    unencrypted: 'Non cifrato',
    lastSync: 'Ultima sincronizzazione',
    neverSynced: 'Mai',
    paused: 'In pausa finché non modifichi l’account',
    edit: 'Modifica l’account',
    delete: 'Elimina l’account',
    deleteTitle: 'Vuoi eliminare {{name}}?',
    deleteMessage:
      'L’account e la sua password saranno rimossi dal telefono. I documenti importati e la casella restano come sono.',
    deleted: 'Account eliminato',
    notFound: 'Account non trovato',
  },
  sync: {
    start: 'Sincronizza ora',
    stop: 'Interrompi',
    queued: 'In attesa dell’altro account…',
    connecting: 'Connessione in corso…',
    progress: 'Messaggi controllati: {{processed}} di {{pending}}',
    completed: 'Sincronizzazione completata',
    stopped: 'Sincronizzazione interrotta',
    stoppedHint: 'La prossima riparte da qui.',
    nothingNew: 'Nessun nuovo documento.',
    newEmails_one: '1 email importata.',
    newEmails_other: '{{count}} email importate.',
    newInvoices_one: '1 nuova fattura.',
    newInvoices_other: '{{count}} nuove fatture.',
    failures_one: '1 elemento non importato.',
    failures_other: '{{count}} elementi non importati.',
  },
  failures: {
    title: 'Non importati ({{count}})',
    dismiss: 'Ignora',
    serverRefused: 'Il server non ha permesso di scaricare il messaggio. Cercalo nella webmail.',
    noSubject: 'Messaggio senza oggetto',
  },
  form: {
    addTitle: 'Nuovo account',
    editTitle: 'Modifica account',
    provider: 'Gestore PEC',
    providerHint: 'Scegli il tuo, oppure inserisci più sotto i dati del server.',
    providerNotes: {
      aruba:
        'Con la verifica in due passaggi usa la password che Aruba genera per i programmi di posta.',
      legalmail: 'Spesso il nome utente è la User ID di Legalmail, non l’indirizzo.',
    },
    serverSection: 'Connessione',
    optionsSection: 'Opzioni',
    username: 'Nome utente',
    usernamePlaceholder: 'Di solito il tuo indirizzo',
    password: 'Password',
    passwordHint: 'Resta solo nell’area protetta del telefono.',
    passwordKeptHint: 'Lascia vuoto per mantenere la password salvata.',
    host: 'Server IMAP',
    port: 'Porta',
    folder: 'Cartella',
    label: 'Nome dell’account (facoltativo)',
    labelPlaceholder: 'Es. PEC dello studio',
    isPec: 'Casella PEC',
    tls: 'Connessione cifrata (TLS)',
    tlsRequired: 'Sempre attiva per la PEC',
    tlsOff: 'Password e messaggi viaggiano in chiaro',
    tlsConfirmation: {
      title: 'Vuoi disattivare la cifratura?',
      message:
        'La password e i messaggi viaggeranno in chiaro: chiunque sia sulla stessa rete potrebbe leggerli.',
      confirm: 'Disattiva',
    },
    test: 'Prova l’accesso',
    testSucceeded: 'Accesso riuscito',
    messageCount_one: 'Nella cartella c’è 1 messaggio.',
    messageCount_other: 'Nella cartella ci sono {{count}} messaggi.',
    errors: {
      host: 'Inserisci un indirizzo come imap.example.com.',
      port: 'Da 1 a 65535.',
      username: 'Inserisci il nome utente.',
      password: 'Inserisci la password.',
      passwordAgain:
        'Hai cambiato server, nome utente o cifratura: inserisci di nuovo la password.',
      folder: 'Inserisci la cartella, di solito INBOX.',
      tls: 'La PEC richiede una connessione cifrata.',
    },
  },
  serverText: 'Dettagli: «{{text}}»',
  errors: {
    'authentication-failed': {
      title: 'Accesso rifiutato',
      message: 'Controlla il nome utente e la password.',
    },
    'password-missing': {
      title: 'Manca la password',
      message: 'Il backup non contiene la password: inseriscila di nuovo.',
    },
    'folder-not-found': {
      title: 'Cartella non trovata',
      message: 'Controlla il nome. La posta in arrivo si chiama INBOX.',
    },
    'tls-failed': {
      title: 'La connessione non è sicura',
      message:
        'Non è stato possibile verificare l’identità del server, quindi la password non è stata inviata. Controlla il server e la porta.',
    },
    'tls-required': {
      title: 'Il server richiede la cifratura',
      message: 'Attiva TLS, di solito con la porta 993.',
    },
    unreachable: {
      title: 'Server non raggiungibile',
      message: 'Controlla il server, la porta e la connessione a internet.',
    },
    timeout: {
      title: 'Il server non risponde',
      message: 'Nessuna risposta per 15 secondi. Riprova più tardi.',
    },
    'connection-lost': {
      title: 'Connessione interrotta',
      message: 'Nessun messaggio è andato perso. Riprova.',
    },
    'server-error': {
      title: 'Il server ha segnalato un problema',
      message: 'Riprova più tardi. Se succede ancora, controlla il server e la porta.',
    },
    'storage-failed': {
      title: 'Memoria del telefono non disponibile',
      message: 'Controlla lo spazio libero e riprova. Nessun messaggio è andato perso.',
    },
    offline: {
      title: 'Sei offline',
      message: 'Collegati a internet e riprova.',
    },
  },
};
