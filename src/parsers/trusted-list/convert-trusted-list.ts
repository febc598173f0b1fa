import { decodeBase64 } from '@/lib/binary-string';
import type { IsoTimestamp } from '@/lib/dates';

import { readOrNull } from '../cades/ber';
import { readCertificate } from '../cades/certificate';
import { ParseError } from '../parse-error';
import { parseXml } from '../xml/parse-xml';
import { getChild, getChildren, getText, getTexts, type XmlElement } from '../xml/xml-element';
import type { StatusChange, TrustedAuthority, TrustedList } from './trusted-list.types';

const ROOT_NAME = 'TrustServiceStatusList';
const QUALIFIED_CA_TYPE = 'http://uri.etsi.org/TrstSvc/Svctype/CA/QC';
/** The status of a period in which the service was listed under another type. */
const OTHER_TYPE_STATUS = 'other-service-type';

function createListError(fault: string): ParseError {
  return new ParseError('xml-malformed', `The trusted list ${fault}`);
}

function readTimestamp(parent: XmlElement | null, ...path: string[]): IsoTimestamp {
  const time = Date.parse(getText(parent, ...path) ?? '');
  if (Number.isNaN(time)) throw createListError(`has no valid ${path.join('/')}`);
  return new Date(time).toISOString();
}

function isQualifiedAuthority(period: XmlElement | null): boolean {
  return getText(period, 'ServiceTypeIdentifier') === QUALIFIED_CA_TYPE;
}

function readStatusChange(period: XmlElement | null): StatusChange {
  const status = getText(period, 'ServiceStatus')?.split('/').at(-1);
  if (!status) throw createListError('has a service without ServiceStatus');
  return {
    since: readTimestamp(period, 'StatusStartingTime'),
    status: isQualifiedAuthority(period) ? status : OTHER_TYPE_STATUS,
  };
}

function readAuthorities(service: XmlElement): TrustedAuthority[] {
  const current = getChild(service, 'ServiceInformation');
  const periods = [
    current,
    ...getChildren(getChild(service, 'ServiceHistory'), 'ServiceHistoryInstance'),
  ];
  if (!periods.some(isQualifiedAuthority)) return [];
  const statusHistory = periods
    .map(readStatusChange)
    .sort((left, right) => Date.parse(right.since) - Date.parse(left.since));

  return getChildren(getChild(current, 'ServiceDigitalIdentity'), 'DigitalId')
    .flatMap((identity) => getTexts(identity, 'X509Certificate'))
    .map((base64) => {
      const bytes = decodeBase64(base64);
      const certificate = bytes && readOrNull(() => readCertificate(bytes));
      if (!certificate) {
        // Skipping it would silently turn every signature of that provider Indeterminate.
        const serviceName = getText(current, 'ServiceName', 'Name') ?? '';
        throw createListError(`has an unreadable certificate for the service "${serviceName}"`);
      }
      const { subjectKey, publicKeyInfo } = certificate;
      return { subjectKey, publicKeyInfo: btoa(publicKeyInfo), statusHistory };
    });
}

/** Reduces an ETSI TS 119 612 list to its CA/QC services. Throws `ParseError` for anything else. */
export function convertTrustedList(xmlText: string): TrustedList {
  const { rootName, root } = parseXml(new TextEncoder().encode(xmlText));
  if (rootName !== ROOT_NAME) throw createListError(`has the root ${rootName}, not ${ROOT_NAME}`);
  const authorities = getChildren(
    getChild(root, 'TrustServiceProviderList'),
    'TrustServiceProvider',
  )
    .flatMap((provider) => getChildren(getChild(provider, 'TSPServices'), 'TSPService'))
    .flatMap(readAuthorities);
  if (authorities.length === 0) throw createListError('has no CA/QC service');
  return {
    issuedAt: readTimestamp(root, 'SchemeInformation', 'ListIssueDateTime'),
    nextUpdateAt: readTimestamp(root, 'SchemeInformation', 'NextUpdate', 'dateTime'),
    authorities,
  };
}
