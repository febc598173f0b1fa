import type { backupText as english } from '../en/backup';

export const backupText: typeof english = {
  passphrase: 'Password del backup',
  export: {
    lastBackup: 'Ultimo backup',
    never: 'Mai eseguito',
    contents:
      'Un unico file cifrato con documenti, originali, contatti, scadenze ed etichette. Le password della posta sono escluse.',
    passphraseHelper: 'Almeno {{length}} caratteri. Va bene anche una frase.',
    confirmation: 'Ripeti la password',
    tooShort: 'Usa almeno {{length}} caratteri.',
    mismatch: 'Le password non coincidono.',
    keepPassphrase: {
      title: 'Conserva la password',
      message: 'Faldone non la memorizza: se la perdi, nessuno potrà aprire il backup.',
    },
    start: 'Crea il backup',
    running: 'Creazione del backup',
    created: {
      title: 'Backup creato',
      message:
        'Controlla che sia arrivato a destinazione e tienine una copia fuori da questo telefono.',
    },
    unreadable_one:
      '{{count}} file originale è danneggiato su questo telefono ed è stato escluso. I suoi dati sono nel backup.',
    unreadable_other:
      '{{count}} file originali sono danneggiati su questo telefono e sono stati esclusi. I loro dati sono nel backup.',
  },
  import: {
    headline: 'Recupera il tuo archivio',
    introduction:
      'Scegli un file .faldone esportato da questo o da un altro telefono e inserisci la sua password.',
    pickFile: 'Scegli il file di backup',
    changeFile: 'Cambia',
    pickerFailed: 'Non è stato possibile aprire il file. Se è nel cloud, prima scaricalo.',
    replaces: {
      title: 'Il backup sostituisce l’archivio attuale',
      message:
        'La sostituzione avviene solo dopo aver letto tutto il file. Le password della posta andranno inserite di nuovo.',
    },
    start: 'Ripristina',
    confirmation: {
      title: 'Vuoi sostituire l’archivio?',
      message:
        'Perderai tutto ciò che hai aggiunto o modificato su questo telefono dopo il backup.',
      confirmLabel: 'Sostituisci',
    },
    running: 'Ripristino dell’archivio',
    restored: 'Backup ripristinato',
  },
  errors: {
    'passphrase-empty': 'Inserisci la password.',
    'passphrase-wrong': 'La password è errata, oppure il file non è un backup di Faldone.',
    'backup-damaged':
      'Il backup è incompleto o è stato alterato. Copialo di nuovo o scegline un altro. Non è stato modificato nulla.',
    'backup-too-new':
      'Il backup è stato creato con una versione più recente di Faldone. Aggiorna l’app e riprova. Non è stato modificato nulla.',
    'storage-failed':
      'Il telefono non è riuscito a salvare i dati. Libera spazio e riprova. Non è stato modificato nulla.',
    'share-failed':
      'Non è stato possibile condividere il backup, che quindi non è stato salvato. Riprova.',
    stopped: 'Operazione interrotta. Non è stato modificato nulla.',
  },
};
