import type { Bytes } from '@/lib/bytes';
import { type BinaryString, fromBinaryString, toBinaryString } from '@/lib/binary-string';
import { OID } from '@/parsers/cades/oids';

import {
  encodeElement,
  encodeIndefinite,
  encodeInteger,
  encodeOctets,
  encodeOid,
  encodeSet,
  encodeTagged,
} from './certificate-der';
import { encodeDigestAlgorithm, type SigningSubtle } from './certificate-signature';
import { buildSignerInfo, DATA_OID, type SignerOptions } from './envelope-signer';

/** The signer's options describe the only signer, unless `signers` lists them. */
export interface EnvelopeOptions extends SignerOptions {
  signers?: SignerOptions[];
  /** The signature covers other bytes than `content`, as after an edit of the signed file. */
  isContentAltered?: boolean;
  isDetached?: boolean;
  /** Uses indefinite lengths and splits the content into chunks of this many bytes. */
  chunkSize?: number;
  encoding?: 'binary' | 'base64' | 'pem';
  /** Stored before the signers' certificates. */
  extraCertificates?: Bytes[];
  subtle?: SigningSubtle;
}

function splitText(text: string, size: number): string[] {
  return Array.from({ length: Math.ceil(text.length / size) }, (_, index) =>
    text.slice(index * size, (index + 1) * size),
  );
}

function applyEncoding(ber: BinaryString, encoding: EnvelopeOptions['encoding']): BinaryString {
  if (encoding === 'base64') return btoa(ber);
  if (encoding !== 'pem') return ber;
  return ['-----BEGIN PKCS7-----', ...splitText(btoa(ber), 64), '-----END PKCS7-----', ''].join(
    '\r\n',
  );
}

/** Builds a CAdES envelope, by default one that is valid under `TEST_TRUSTED_LIST`. */
export async function buildEnvelope(content: Bytes, options: EnvelopeOptions = {}): Promise<Bytes> {
  const { signers = [options], chunkSize, subtle = globalThis.crypto.subtle } = options;
  const storedContent = toBinaryString(content);
  const signedContent = options.isContentAltered ? `${storedContent} ` : storedContent;
  const certificates = (options.extraCertificates ?? []).map(toBinaryString);
  const session = { subtle, certificates, nextSerialNumber: 1000 };
  const signerInfos: BinaryString[] = [];
  for (const signer of signers) {
    signerInfos.push(await buildSignerInfo(signedContent, DATA_OID, signer, session));
  }

  const encodeOuter = chunkSize ? encodeIndefinite : encodeElement;
  const octets = chunkSize
    ? encodeIndefinite(0x24, splitText(storedContent, chunkSize).map(encodeOctets).join(''))
    : encodeOctets(storedContent);
  const signedData = encodeOuter(
    0x30,
    encodeInteger(1),
    encodeSet(...new Set(signers.map(({ hash = 'SHA-256' }) => encodeDigestAlgorithm(hash)))),
    encodeOuter(0x30, encodeOid(DATA_OID), options.isDetached ? '' : encodeOuter(0xa0, octets)),
    certificates.length > 0 ? encodeTagged(0, ...certificates) : '',
    encodeSet(...signerInfos),
  );
  const ber = encodeOuter(0x30, encodeOid(OID.signedData), encodeOuter(0xa0, signedData));
  return fromBinaryString(applyEncoding(ber, options.encoding));
}
