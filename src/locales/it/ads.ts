import type { adsText as english } from '../en/ads';

export const adsText: typeof english = {
  overline: 'Faldone PRO',
  openPaywall: 'Mostra i piani PRO, senza pubblicità',
  promotions: {
    'documents-list': 'Le fatture arrivano da sole dalla tua PEC',
    'contacts-list': 'Etichetta i documenti e gestiscili in blocco',
    'calendar-list': 'Le tue scadenze nel calendario del telefono',
  },
};
