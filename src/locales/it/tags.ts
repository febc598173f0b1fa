import type { tagsText as english } from '../en/tags';

export const tagsText: typeof english = {
  title: 'Etichette',
  add: 'Aggiungi un’etichetta',
  submit: 'Aggiungi',
  showAll: 'Vedi tutte',
  name: 'Nome dell’etichetta',
  nameExample: 'Es. ufficio, auto',
  suggested: 'Suggerite',
  applied: 'Già aggiunte',
  added_one: '«{{name}}» aggiunta a {{count}} documento',
  added_other: '«{{name}}» aggiunta a {{count}} documenti',
  removed_one: '«{{name}}» rimossa da {{count}} documento',
  removed_other: '«{{name}}» rimossa da {{count}} documenti',
  loadFailed: 'Non è stato possibile caricare le etichette.',
  tagCount: '{{count}} in tutto',
  resultsOverline: 'Etichetta',
  actionsFor: 'Azioni per {{name}}',
  renameTitle: 'Rinomina l’etichetta',
  problems: {
    empty: 'Inserisci un nome.',
    'too-long': 'Usa al massimo {{maxLength}} caratteri.',
    taken: 'Hai già un’etichetta con questo nome.',
  },
  deletion: {
    title: 'Vuoi eliminare «{{name}}»?',
    message_one: 'Sarà rimossa da {{count}} documento, che resta nel tuo archivio.',
    message_other: 'Sarà rimossa da {{count}} documenti, che restano nel tuo archivio.',
  },
  empty: {
    title: 'Ancora nessuna etichetta',
    message:
      'Aggiungi la prima da un documento. Per etichettarne tanti insieme, tieni premuto un documento nell’elenco.',
    action: 'Vai ai documenti',
  },
  readOnly: {
    message: 'Le etichette restano sui tuoi documenti. Per modificarle serve PRO.',
    action: 'Scopri PRO',
  },
};
