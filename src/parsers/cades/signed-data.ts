import type { Bytes } from '@/lib/bytes';

import { decodeElement, getOid } from './asn1';
import {
  type BerElement,
  createMalformedError,
  readChildren,
  readElement,
  readHeader,
  readOctets,
  readOrNull,
  TAG,
} from './ber';
import { type Certificate, readCertificate } from './certificate';
import { OID } from './oids';

export interface EncapsulatedContent {
  contentType: string;
  /** Null for a detached signature. */
  bytes: Bytes | null;
}

export interface SignerSection {
  certificates: Certificate[];
  hasUnreadableCertificate: boolean;
  signerInfos: BerElement[];
}

/**
 * Reads the content from the front of the envelope, without needing the enclosing elements to be
 * complete, so that damage after the content does not hide it.
 */
export function readEncapsulatedContent(ber: Bytes): EncapsulatedContent {
  let offset = 0;
  const enterElement = (tag: number) => {
    const header = readHeader(ber, offset);
    if (header.tag !== tag) throw createMalformedError(`Expected tag ${tag} at offset ${offset}`);
    offset = header.contentsOffset;
  };
  const takeElement = () => {
    const element = readElement(ber, offset);
    offset += element.encoded.length;
    return element;
  };

  enterElement(TAG.sequence);
  const envelopeType = getOid(decodeElement(takeElement()));
  if (envelopeType !== OID.signedData) {
    throw createMalformedError(`Content type ${envelopeType} is not SignedData`);
  }
  enterElement(TAG.constructed0);
  enterElement(TAG.sequence);
  takeElement(); // version
  takeElement(); // digestAlgorithms, which every signer repeats
  const [type, content] = readChildren(takeElement(), TAG.sequence);
  return {
    contentType: getOid(decodeElement(type)),
    bytes: content ? readOctets(readChildren(content, TAG.constructed0)[0]) : null,
  };
}

export function readSignerSection(ber: Bytes): SignerSection {
  const [, wrapper] = readChildren(readElement(ber), TAG.sequence);
  const [signedData] = readChildren(wrapper, TAG.constructed0);
  const fieldsAfterContent = readChildren(signedData, TAG.sequence).slice(3);
  const certificateSet = fieldsAfterContent.find(({ tag }) => tag === TAG.constructed0);
  const certificates = (certificateSet ? readChildren(certificateSet, TAG.constructed0) : [])
    // The other choices are attribute certificates, which hold no key.
    .filter(({ tag }) => tag === TAG.sequence)
    .map(({ encoded }) => readOrNull(() => readCertificate(encoded)));
  return {
    certificates: certificates.filter((certificate) => certificate !== null),
    hasUnreadableCertificate: certificates.includes(null),
    signerInfos: readChildren(fieldsAfterContent.at(-1), TAG.set),
  };
}
