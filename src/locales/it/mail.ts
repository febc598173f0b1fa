import type { mailText as english } from '../en/mail';

export const mailText: typeof english = {
  title: 'Account di posta',
  overline: 'PEC e IMAP',
  addAccount: 'Aggiungi un account',
  autoImport: 'Importazione automatica',
  autoImportHint: 'Quando apri l’app e, se il telefono lo consente, in background',
  showDocuments: 'Vedi i documenti',
  arrived_one: 'È arrivata 1 nuova fattura per posta',
  arrived_other: 'Sono arrivate {{count}} nuove fatture per posta',
  needsAttention: 'C’è un account di posta da controllare',
  open: 'Apri',
  empty: {
    title: 'Le fatture arrivano da sole',
    message:
      'Collega la tua PEC o la tua email. Faldone importa i messaggi con allegati XML, P7M, EML o ZIP e lascia la casella così com’è.',
  },
  locked: {
    title: 'La posta è inclusa in PRO',
    message: 'Senza PRO Faldone non si collega alle tue caselle. I documenti importati restano.',
    action: 'Scopri PRO',
  },
  summary: {
    overline: 'Importate dalle tue caselle',
    emailCount_one: '1 email',
    emailCount_other: '{{formattedCount}} email',
    note: 'Il telefono si collega direttamente al tuo server. Nessun messaggio viene modificato o segnato come letto.',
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
      'L’account e la sua password vengono rimossi dal telefono. I documenti importati e la casella restano come sono.',
    deleted: 'Account eliminato',
    notFound: 'Questo account non esiste più',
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
    noSubject: 'Messaggio senza oggetto',
  },
  form: {
    addTitle: 'Nuovo account',
    editTitle: 'Modifica account',
    provider: 'Gestore PEC',
    providerHint: 'Scegli il tuo per compilare il server, oppure scrivi sotto un server IMAP.',
    providerNotes: {
      aruba:
        'Con la verifica in due passaggi usa la password che Aruba genera per i programmi di posta.',
      legalmail: 'Spesso il nome utente è la User ID di Legalmail, non l’indirizzo.',
    },
    serverSection: 'Server',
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
    test: 'Prova la connessione',
    testSucceeded: 'La connessione funziona',
    messageCount_one: 'Nella cartella c’è 1 messaggio.',
    messageCount_other: 'Nella cartella ci sono {{count}} messaggi.',
    errors: {
      host: 'Inserisci un nome come imap.example.com.',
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
      message: 'Le password non fanno parte del backup. Inseriscila di nuovo.',
    },
    'folder-not-found': {
      title: 'Cartella non trovata',
      message: 'Controlla il nome. La posta in arrivo si chiama INBOX.',
    },
    'tls-failed': {
      title: 'La connessione non è sicura',
      message:
        'Non è stato possibile verificare l’identità del server, quindi la password non è stata inviata. Controlla il nome del server e la porta.',
    },
    'tls-required': {
      title: 'Il server richiede la cifratura',
      message: 'Attiva TLS, di solito con la porta 993.',
    },
    unreachable: {
      title: 'Server non raggiungibile',
      message: 'Controlla il nome del server, la porta e la tua connessione.',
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
      message: 'Riprova più tardi. Se continua, controlla il nome del server e la porta.',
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
