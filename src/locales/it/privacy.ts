import type { privacyText as english } from '../en/privacy';

export const privacyText: typeof english = {
  title: 'Privacy',
  summary: {
    overline: 'La nostra garanzia',
    title: 'I tuoi documenti non sono mai usati per la pubblicità.',
    text: 'Faldone non ha account, server né statistiche d’uso. Non possiamo vedere quello che conservi nell’app.',
  },
  sections: {
    storage: {
      title: 'Dove sono i tuoi dati',
      archive: {
        title: 'Documenti, contatti e scadenze',
        text: 'Cifrati su questo telefono, insieme alla tua partita IVA e alle ricerche. Sono esclusi dai backup di iCloud e Google.',
      },
      keys: {
        title: 'Chiavi e password della posta',
        text: 'Nell’area protetta del telefono. Non finiscono mai in un backup.',
      },
      preferences: {
        title: 'Preferenze',
        text: 'Lingua, aspetto, ordinamento, blocco dell’app, ultimo stato dell’abbonamento e data di accettazione delle note legali sono salvati in chiaro.',
      },
      cache: {
        title: 'Copie temporanee',
        text: 'Quando apri o condividi un file ne viene creata una copia in chiaro, eliminata al successivo avvio di Faldone o quando svuoti la cache.',
      },
      reminders: {
        title: 'Promemoria',
        text: 'Li programma il telefono, che può mostrarli sulla schermata di blocco: per questo non contengono nomi né importi.',
      },
    },
    ads: {
      title: 'Cosa riceve un annuncio',
      slot: {
        title: 'Solo la posizione in cui compare',
        text: 'Per esempio «elenco documenti»: niente nomi, importi o ricerche. Gli unici annunci sono quelli di Faldone PRO, già inclusi nell’app.',
      },
    },
    network: {
      title: 'Quando viene usata la rete',
      mail: {
        title: 'Per leggere la tua casella',
        text: 'Se aggiungi un account di posta, il telefono si collega direttamente al tuo gestore per scaricare i messaggi.',
      },
      store: {
        title: 'Per verificare l’abbonamento',
        text: 'Faldone chiede allo store del telefono prezzi, acquisti e stato dell’abbonamento. Lo store non riceve alcun documento.',
      },
    },
    sharing: {
      title: 'Solo se lo decidi tu',
      files: {
        title: 'Condivisioni e backup',
        text: 'Un file va solo dove lo invii. Il backup è cifrato con la password che scegli; i PDF e le altre esportazioni no.',
      },
      otherApps: {
        title: 'Calendario, rubrica e appunti',
        text: 'Le scadenze che sincronizzi, i contatti che salvi e il testo che copi passano al telefono, che può sincronizzarli con i tuoi account.',
      },
    },
  },
};
