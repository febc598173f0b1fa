import type { settingsText as english } from '../en/settings';

export const settingsText: typeof english = {
  title: 'Impostazioni',
  sections: {
    archive: 'Il tuo archivio',
    preferences: 'Preferenze',
    security: 'Sicurezza',
    data: 'Backup e spazio',
    about: 'Informazioni',
  },
  accountantExport: 'Esporta per il commercialista',
  vatId: {
    title: 'La tua partita IVA',
    notSet: 'Non indicata',
    explanation:
      'Serve a distinguere le fatture che emetti da quelle che ricevi. Se la cambi, si aggiornano anche le fatture già importate.',
    label: 'Partita IVA',
    helper: '11 cifre, con o senza IT. Se non ce l’hai, lascia il campo vuoto.',
    problems: {
      format: 'Inserisci le 11 cifre della partita IVA, o una estera con la sigla del paese.',
      'check-digit': 'Questa partita IVA non è valida: forse c’è una cifra sbagliata.',
    },
    saved: 'Partita IVA salvata',
    removed: 'Partita IVA rimossa',
    suggestion: {
      title: 'Trovata nelle tue fatture',
      question: 'Sei {{name}}?',
      message:
        '{{vatId}} ricorre nelle tue fatture. Se è la tua partita IVA, Faldone può distinguere quelle emesse da quelle ricevute.',
      use: 'Usa',
      accept: 'Sì, sono io',
      decline: 'Non sono io',
    },
  },
  language: { title: 'Lingua', system: 'Automatica', it: 'Italiano', en: 'English' },
  appearance: { title: 'Aspetto', system: 'Automatico', light: 'Chiaro', dark: 'Scuro' },
  followsPhone: 'Segue l’impostazione del telefono',
  defaultSort: 'Ordinamento',
  exportBackup: 'Esporta backup',
  lastBackup: 'Ultimo backup: {{date}}',
  noBackup: 'Mai eseguito. Il backup del telefono non include l’archivio.',
  importBackup: 'Importa backup',
  cache: {
    title: 'Svuota la cache',
    subtitle: 'Solo copie temporanee',
    cleared: 'Cache svuotata. I tuoi documenti sono intatti.',
    failed: 'Non è stato possibile svuotare la cache. Riprova.',
  },
  deleteAllData: 'Elimina tutti i dati',
  crash: {
    title: 'Qualcosa è andato storto',
    message:
      'Faldone non è riuscito a mostrare questa schermata. Tutto quello che avevi salvato è ancora nel tuo archivio.',
    restart: 'Riavvia Faldone',
  },
};
