import type { onboardingText as english } from '../en/onboarding';

export const onboardingText: typeof english = {
  headline: 'Le tue fatture,\nsul tuo telefono',
  headlineEmphasis: 'e soltanto lì.',
  localFirst: {
    title: 'Cifrate su questo telefono',
    text: 'Niente account, niente cloud. Le consulti anche offline.',
  },
  noAdvertising: {
    title: 'Mai usate per la pubblicità',
    text: 'Gli annunci non ricevono alcun dato dei tuoi documenti.',
  },
  updated: {
    title: 'Le note legali sono cambiate',
    message:
      'Leggi il nuovo testo e accettalo per continuare. I documenti sono come li hai lasciati.',
  },
  archiveReady: { title: 'Il tuo archivio è pronto', message: 'Accetta per aprirlo.' },
  accept: 'Accetta',
  failed: 'Non è stato possibile salvare l’accettazione. Controlla lo spazio libero e riprova.',
};
