export const IMAP_TLS_PORT = 993;
export const IMAP_PLAIN_PORT = 143;
export const DEFAULT_FOLDER = 'INBOX';

/** Each listens on `IMAP_TLS_PORT`. */
export const PEC_PROVIDERS = [
  { id: 'aruba', name: 'Aruba', host: 'imaps.pec.aruba.it' },
  { id: 'legalmail', name: 'Legalmail', host: 'mbox.cert.legalmail.it' },
  { id: 'poste', name: 'Poste Italiane', host: 'mail.postecert.it' },
  { id: 'namirial', name: 'Namirial', host: 'imaps.sicurezzapostale.it' },
  { id: 'register', name: 'Register.it', host: 'imap.pec-email.com' },
] as const;

export type PecProvider = (typeof PEC_PROVIDERS)[number];
