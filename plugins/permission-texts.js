const buildTexts = ({ calendar, contacts, faceId }) => ({
  NSCalendarsUsageDescription: calendar,
  NSCalendarsFullAccessUsageDescription: calendar,
  NSContactsUsageDescription: contacts,
  NSFaceIDUsageDescription: faceId,
});

/** The reasons that iOS shows in its permission prompts, by language and Info.plist key. */
module.exports = {
  en: buildTexts({
    calendar: 'Faldone adds your deadlines to a calendar on this phone and keeps them up to date.',
    contacts:
      'Faldone reads the phone number or email of the contact you choose, and saves the contacts you ask it to.',
    faceId: 'Faldone uses Face ID to unlock your archive.',
  }),
  it: buildTexts({
    calendar:
      'Faldone aggiunge le tue scadenze a un calendario su questo telefono e le tiene aggiornate.',
    contacts:
      'Faldone legge il telefono o l’email del contatto che scegli e salva in rubrica i contatti che vuoi tu.',
    faceId: 'Faldone usa Face ID per sbloccare il tuo archivio.',
  }),
};
