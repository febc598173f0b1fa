import type { calendarSyncText as english } from '../en/calendar-sync';

export const calendarSyncText: typeof english = {
  title: 'Sincronizza con il calendario',
  status: {
    synced: 'Le scadenze sono nel calendario «Faldone» di questo telefono.',
    pending_one: 'Aggiornamento di {{total}} evento…',
    pending_other: 'Aggiornamento di {{total}} eventi…',
    paused: 'In pausa finché non riattivi PRO. Gli eventi restano come sono.',
  },
  problems: {
    denied:
      'Serve l’accesso completo al calendario. Consentilo nelle impostazioni, poi riattiva la sincronizzazione.',
    refused:
      'Sincronizzazione disattivata: il telefono non permette di creare un calendario locale (può succedere con iCloud) e Faldone non scrive mai in quelli online.',
    failed: 'Alcuni eventi non sono stati aggiornati. Le tue scadenze non sono cambiate.',
  },
  removed: 'Gli eventi sono stati rimossi dal calendario',
  changeFailed: 'Non è stato possibile modificare il calendario del telefono. Riprova.',
  event: {
    outgoingAmount: 'In uscita: {{amount}}',
    incomingAmount: 'In entrata: {{amount}}',
    invoice: 'Fattura {{number}}',
  },
};
