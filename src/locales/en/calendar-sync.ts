export const calendarSyncText = {
  title: 'Sync to device calendar',
  status: {
    synced: 'Your deadlines are in the “Faldone” calendar on this phone.',
    pending_one: 'Updating {{total}} event…',
    pending_other: 'Updating {{total}} events…',
    paused: 'Paused until PRO is active again. Your events stay as they are.',
  },
  problems: {
    denied:
      'Sync is off because Faldone has no access to your calendar. Turn it on again and allow full access, in the settings if you are not asked.',
    refused:
      'Sync is off because this phone does not allow a calendar that stays on the device, as can happen with iCloud Calendar. Faldone never writes to an online calendar.',
    failed: 'Some events could not be updated. Your deadlines are not affected.',
  },
  removed: 'The events were removed from your calendar',
  changeFailed: 'The device calendar could not be changed. Try again.',
  event: {
    outgoingAmount: 'Outgoing: {{amount}}',
    incomingAmount: 'Incoming: {{amount}}',
    invoice: 'Invoice {{number}}',
  },
};
