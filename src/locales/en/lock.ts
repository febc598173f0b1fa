export const lockText = {
  title: 'Faldone is locked',
  message: 'Use your face, fingerprint or the phone’s passcode to see your documents.',
  unlock: 'Unlock',
  prompt: 'Confirm that it’s you',
  setting: {
    title: 'App lock',
    subtitle: 'Face, fingerprint or passcode',
    refused: 'App lock changes only after you confirm that it’s you.',
    unavailable: 'Set a passcode in your phone’s settings first.',
  },
  timeout: {
    title: 'Lock after',
    seconds: '{{seconds}} seconds',
    minutes_one: '{{count}} minute',
    minutes_other: '{{count}} minutes',
  },
};
