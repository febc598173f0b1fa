export const signatureText = {
  title: 'Signature report',
  sharePdf: 'Share the report as PDF',
  badge: {
    valid: 'Signature valid',
    invalid: 'Signature invalid',
    indeterminate: 'Signature indeterminate',
    'not-checked': 'Signature not checked',
  },
  signedBy: 'Signed by {{names}}',
  unchanged: 'Unchanged since it was signed',
  unsigned: {
    title: 'This document is not signed',
    message: 'There is no signature to check.',
  },
  signer: 'Signer',
  countersigner: 'Countersigner',
  unknownSigner: 'Unknown signer',
  position: '{{number}} of {{total}}',
  countersigns: 'Confirms the signature of {{name}}',
  envelopeLayer: 'Envelope {{number}} of {{total}}',
  xmlLayer: 'Inside the XML',
  taxCode: 'Tax code {{taxCode}}',
  details: {
    signingTime: 'Signed',
    noSigningTime: 'Time not stated',
    organization: 'Organisation',
    issuer: 'Issuer',
    validity: 'Certificate valid',
  },
  results: { passed: 'Passed', failed: 'Failed', 'not-checked': 'Not checked' },
  checks: {
    integrity: 'Content is intact',
    integrityDetail: 'The {{algorithm}} digest matches the signed one',
    countersignatureIntegrity: 'Countersignature is intact',
    validity: 'Certificate was in date',
    atSigningTime: 'At the signing time the file states',
    atImportTime: 'Checked on the day of the import, as the file states no signing time',
    trust: 'Issuer is on the Italian trusted list',
    trustedList: 'List of {{date}}, stored on this phone',
    revocation: 'Revocation not checked',
    revocationDetail: 'This check is local and uses no internet',
  },
  problems: {
    'digest-mismatch': {
      title: 'Content changed after signing',
      detail: 'The file is not the one that was signed. Ask the sender for it again.',
    },
    'signature-mismatch': {
      title: 'Signature does not match',
      detail:
        'It was damaged, or not made with this certificate. Ask the sender for the file again.',
    },
    'malformed-signer': {
      title: 'Signature is damaged',
      detail: 'Its data cannot be read. Download the file again, or ask the sender for it.',
    },
    'no-signer': {
      title: 'Nobody signed this file',
      detail: 'It has the format of a signed file, but holds no signature.',
    },
    'detached-content': {
      title: 'Signed document is not included',
      detail: 'This file holds only the signature, so there is no content to compare it with.',
    },
    'unsupported-algorithm': {
      title: 'Signing method not supported',
      detail:
        'Faldone cannot check this algorithm. That does not mean that the signature is wrong.',
    },
    'certificate-missing': {
      title: 'Certificate is missing',
      detail: 'Without the signer’s certificate in the file, the signature cannot be checked.',
    },
    'certificate-out-of-date': {
      title: 'Certificate was not in date',
      detail: 'When the file was signed, it had expired or was not valid yet.',
    },
    'issuer-not-trusted': {
      title: 'Issuer is not on the Italian trusted list',
      detail: 'The certificate may be foreign, for testing, or from an issuer newer than the list.',
    },
    'issuer-not-active': {
      title: 'Issuer was not accredited',
      detail: 'It is on the Italian trusted list, but was not active at the signing time.',
    },
    'no-trusted-list': {
      title: 'Issuer not checked',
      detail: 'The Italian trusted list was not available when this file was imported.',
    },
    xades: {
      title: 'Signed inside the XML (XAdES)',
      detail: 'Faldone shows the certificate of this kind of signature, but does not verify it.',
    },
  },
};
