import type { tagsText as english } from '../en/tags';

export const tagsText: typeof english = {
  title: 'Etichette',
  add: 'Aggiungi un’etichetta',
  submit: 'Aggiungi',
  showAll: 'Vedi tutte',
  name: 'Nome dell’etichetta',
  nameExample: 'Ufficio, auto, progetto…',
  suggested: 'Suggerite',
  applied: 'Già applicate',
  added_one: 'Etichetta «{{name}}» aggiunta a {{formattedCount}} documento',
  added_other: 'Etichetta «{{name}}» aggiunta a {{formattedCount}} documenti',
  removed_one: 'Etichetta «{{name}}» tolta da {{formattedCount}} documento',
  removed_other: 'Etichetta «{{name}}» tolta da {{formattedCount}} documenti',
  loadFailed: 'Non è stato possibile caricare le etichette.',
  tagCount_one: '{{count}} etichetta',
  tagCount_other: '{{count}} etichette',
  resultsOverline: 'Etichetta',
  actionsFor: 'Azioni per {{name}}',
  renameTitle: 'Rinomina l’etichetta',
  problems: {
    empty: 'Scrivi un nome per l’etichetta.',
    'too-long': 'Usa al massimo {{maxLength}} caratteri.',
    taken: 'Hai già un’etichetta con questo nome.',
  },
  deletion: {
    title: 'Vuoi eliminare «{{name}}»?',
    message_one: 'Viene tolta da {{formattedCount}} documento, che resta nel tuo archivio.',
    message_other: 'Viene tolta da {{formattedCount}} documenti, che restano nel tuo archivio.',
  },
  empty: {
    title: 'Ancora nessuna etichetta',
    message:
      'Aggiungi un’etichetta da un documento, oppure tienine premuto uno nell’elenco per etichettarne più di uno.',
    action: 'Vai ai documenti',
  },
  readOnly: {
    message: 'Le etichette restano sui tuoi documenti. Per modificarle serve PRO.',
    action: 'Vedi i piani',
  },
};
