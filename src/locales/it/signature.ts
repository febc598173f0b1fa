import type { signatureText as english } from '../en/signature';

export const signatureText: typeof english = {
  title: 'Verifica della firma',
  sharePdf: 'Condividi la verifica in PDF',
  badge: {
    valid: 'Firma valida',
    invalid: 'Firma non valida',
    indeterminate: 'Firma indeterminata',
    'not-checked': 'Firma non verificata',
  },
  signedBy: 'Firmato da {{names}}',
  unchanged: 'Nessuna modifica dopo la firma',
  unsigned: {
    title: 'Questo documento non è firmato',
    message: 'Non c’è nessuna firma da verificare.',
  },
  signer: 'Firmatario',
  countersigner: 'Controfirmatario',
  unknownSigner: 'Firmatario sconosciuto',
  position: '{{number}} di {{total}}',
  countersigns: 'Conferma la firma di {{name}}',
  envelopeLayer: 'Busta {{number}} di {{total}}',
  xmlLayer: 'Nel file XML',
  taxCode: 'C.F. {{taxCode}}',
  details: {
    signingTime: 'Data della firma',
    noSigningTime: 'Non indicata',
    organization: 'Organizzazione',
    issuer: 'Certificatore',
    validity: 'Validità',
  },
  results: { passed: 'Superato', failed: 'Non superato', 'not-checked': 'Non verificato' },
  checks: {
    integrity: 'Il contenuto è integro',
    integrityDetail: 'L’impronta {{algorithm}} coincide con quella firmata',
    countersignatureIntegrity: 'La controfirma è integra',
    validity: 'Il certificato era in corso di validità',
    atSigningTime: 'Alla data della firma indicata nel file',
    atImportTime: 'Alla data dell’importazione, perché il file non indica quella della firma',
    trust: 'Il certificatore è nell’elenco di fiducia italiano',
    trustedList: 'Elenco del {{date}}, salvato sul telefono',
    revocation: 'Revoca non verificata',
    revocationDetail: 'La verifica avviene sul telefono, senza internet',
  },
  problems: {
    'digest-mismatch': {
      title: 'Contenuto modificato dopo la firma',
      detail: 'Il file non è quello che è stato firmato. Chiedilo di nuovo al mittente.',
    },
    'signature-mismatch': {
      title: 'La firma non corrisponde',
      detail:
        'È danneggiata o non è stata apposta con questo certificato. Chiedi di nuovo il file al mittente.',
    },
    'malformed-signer': {
      title: 'La firma è danneggiata',
      detail: 'I suoi dati sono illeggibili. Scarica di nuovo il file o chiedilo al mittente.',
    },
    'no-signer': {
      title: 'Il file non contiene firme',
      detail: 'Ha il formato di un file firmato, ma non risulta alcun firmatario.',
    },
    'detached-content': {
      title: 'Manca il documento firmato',
      detail: 'Il file contiene solo la firma, quindi non c’è un contenuto con cui confrontarla.',
    },
    'unsupported-algorithm': {
      title: 'Metodo di firma non supportato',
      detail:
        'Faldone non può verificare questo algoritmo. Non significa che la firma non sia valida.',
    },
    'certificate-missing': {
      title: 'Manca il certificato',
      detail: 'Senza il certificato del firmatario nel file, la firma non si può verificare.',
    },
    'certificate-out-of-date': {
      title: 'Certificato scaduto o non ancora valido',
      detail: 'La data della firma è fuori dal suo periodo di validità.',
    },
    'issuer-not-trusted': {
      title: 'Il certificatore non è nell’elenco di fiducia italiano',
      detail:
        'Il certificato può essere estero, di prova o di un certificatore accreditato da poco.',
    },
    'issuer-not-active': {
      title: 'Il certificatore non era accreditato',
      detail: 'È nell’elenco di fiducia italiano, ma non era attivo alla data della firma.',
    },
    'no-trusted-list': {
      title: 'Certificatore non verificato',
      detail: 'L’elenco di fiducia italiano non era disponibile quando hai importato il file.',
    },
    xades: {
      title: 'Firma inclusa nell’XML (XAdES)',
      detail: 'Faldone mostra il certificato di questo tipo di firma, ma non la verifica.',
    },
  },
};
