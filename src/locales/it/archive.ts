import type { archiveText as english } from '../en/archive';

export const archiveText: typeof english = {
  missingKey: {
    title: 'Manca la chiave del tuo archivio',
    message:
      'Può succedere se hai cambiato o ripristinato il telefono. Senza la chiave, i documenti salvati qui non sono leggibili. Importa un backup oppure ricomincia con un archivio vuoto.',
  },
  reset: 'Azzera e ricomincia',
  failures: {
    'storage-unavailable': {
      title: 'Impossibile aprire l’archivio',
      message:
        'La memoria del telefono non ha risposto. Controlla che ci sia spazio libero, poi riprova o riavvia il telefono.',
    },
    'encryption-inactive': {
      title: 'La cifratura non è disponibile',
      message:
        'Questa copia di Faldone non può cifrare l’archivio, quindi non salva nulla. Aggiorna l’app dallo store.',
    },
    'database-too-new': {
      title: 'Aggiorna Faldone',
      message:
        'L’archivio è stato salvato da una versione più recente dell’app. I documenti sono intatti e si apriranno dopo l’aggiornamento.',
    },
    'database-unreadable': {
      title: 'L’archivio non è leggibile',
      message: 'Il file potrebbe essere danneggiato. Riprova; se non basta, importa un backup.',
    },
  },
  deleteAll: {
    title: 'Vuoi eliminare tutti i dati?',
    message:
      'Documenti, contatti, scadenze, account di posta e impostazioni saranno rimossi da questo telefono. Non potrai annullare. I backup già esportati e l’abbonamento restano validi.',
    confirmLabel: 'Elimina tutto',
  },
};
