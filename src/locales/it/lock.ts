import type { lockText as english } from '../en/lock';

export const lockText: typeof english = {
  title: 'Faldone è bloccato',
  message: 'Usa il volto, l’impronta o il codice del telefono per vedere i tuoi documenti.',
  unlock: 'Sblocca',
  prompt: 'Conferma che sei tu',
  setting: {
    title: 'Blocco dell’app',
    subtitle: 'Volto, impronta o codice',
    refused: 'Per cambiare il blocco devi confermare che sei tu.',
    unavailable: 'Prima imposta un codice di sblocco nelle impostazioni del telefono.',
  },
  timeout: {
    title: 'Blocca dopo',
    seconds: '{{seconds}} secondi',
    minutes_one: '{{count}} minuto',
    minutes_other: '{{count}} minuti',
  },
};
