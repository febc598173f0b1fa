import { parseAsn1 } from '@/parsers/cades/asn1';
import { readName, toNameKey } from '@/parsers/cades/distinguished-name';
import { OID } from '@/parsers/cades/oids';
import type { TrustedAuthority, TrustedList } from '@/parsers/trusted-list/trusted-list.types';

import { encodeName } from '../test/builders/certificate-der';
import { TEST_KEYS, type TestKey } from './test-authority-keys';

/** The subject or the issuer of an invented certificate. */
export interface TestIdentity {
  name: string;
  taxCode?: string;
  key: TestKey;
}

export const TEST_VALIDITY = {
  notBefore: new Date('2010-01-01T00:00:00Z'),
  notAfter: new Date('2080-01-01T00:00:00Z'),
};

export const TEST_AUTHORITY: TestIdentity = {
  name: 'Esempio Qualified CA',
  key: TEST_KEYS.authority,
};

export const UNLISTED_AUTHORITY: TestIdentity = {
  name: 'Esempio Private CA',
  key: TEST_KEYS.unlistedAuthority,
};

export const TEST_SIGNER = {
  name: 'Elena Marchetti',
  taxCode: 'MRCLNE80A41F205X',
  key: TEST_KEYS.rsa,
} satisfies TestIdentity;

export function getNameAttributes({ name, taxCode }: TestIdentity): Record<string, string> {
  return { [OID.commonName]: name, ...(taxCode && { [OID.serialNumber]: `TINIT-${taxCode}` }) };
}

export function buildTrustedAuthority(
  identity: TestIdentity,
  statusHistory = [{ since: TEST_VALIDITY.notBefore.toISOString(), status: 'granted' }],
): TrustedAuthority {
  const subjectKey = toNameKey(readName(parseAsn1(encodeName(getNameAttributes(identity)))));
  return { subjectKey, publicKeyInfo: identity.key.spki, statusHistory };
}

/** Trusts `TEST_AUTHORITY` alone. */
export const TEST_TRUSTED_LIST: TrustedList = {
  issuedAt: '2026-01-01T00:00:00.000Z',
  nextUpdateAt: TEST_VALIDITY.notAfter.toISOString(),
  authorities: [buildTrustedAuthority(TEST_AUTHORITY)],
};
