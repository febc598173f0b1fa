import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

import { readOrNull } from '../cades/ber';
import { fromBinaryString } from '../cades/binary-string';
import { readCertificate } from '../cades/certificate';
import { ParseError } from '../parse-error';
import type { StatusChange, TrustedAuthority, TrustedList } from './trusted-list.types';

const QUALIFIED_CA_TYPE = 'http://uri.etsi.org/TrstSvc/Svctype/CA/QC';
/** The status of a period in which the service was listed under another type. */
const OTHER_TYPE_STATUS = 'other-service-type';
const REPEATED_ELEMENTS = [
  'TrustServiceProvider',
  'TSPService',
  'ServiceHistoryInstance',
  'DigitalId',
];

const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString());

/** The parser returns an empty element as an empty string. */
const allowEmpty = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((value) => (value === '' ? undefined : value), schema.optional());

const periodSchema = z.object({
  ServiceTypeIdentifier: z.string(),
  ServiceStatus: z.string(),
  StatusStartingTime: timestampSchema,
});

const serviceSchema = z.object({
  ServiceInformation: periodSchema.extend({
    ServiceDigitalIdentity: allowEmpty(
      z.object({
        DigitalId: z.array(allowEmpty(z.object({ X509Certificate: z.string().optional() }))),
      }),
    ),
  }),
  ServiceHistory: allowEmpty(z.object({ ServiceHistoryInstance: z.array(periodSchema) })),
});

const documentSchema = z.object({
  TrustServiceStatusList: z.object({
    SchemeInformation: z.object({
      ListIssueDateTime: timestampSchema,
      NextUpdate: z.object({ dateTime: timestampSchema }),
    }),
    TrustServiceProviderList: z.object({
      TrustServiceProvider: z.array(
        z.object({ TSPServices: z.object({ TSPService: z.array(serviceSchema) }) }),
      ),
    }),
  }),
});

function parseXml(xmlText: string): unknown {
  const parser = new XMLParser({
    removeNSPrefix: true,
    parseTagValue: false,
    isArray: (name) => REPEATED_ELEMENTS.includes(name),
  });
  try {
    return parser.parse(xmlText, true);
  } catch (error) {
    throw new ParseError('xml-malformed', 'The trusted list is not well-formed XML', {
      cause: error,
    });
  }
}

function toStatusChange(period: z.infer<typeof periodSchema>): StatusChange {
  const status = period.ServiceStatus.slice(period.ServiceStatus.lastIndexOf('/') + 1);
  return {
    since: period.StatusStartingTime,
    status: period.ServiceTypeIdentifier === QUALIFIED_CA_TYPE ? status : OTHER_TYPE_STATUS,
  };
}

function toAuthorities(service: z.infer<typeof serviceSchema>): TrustedAuthority[] {
  const current = service.ServiceInformation;
  const periods = [current, ...(service.ServiceHistory?.ServiceHistoryInstance ?? [])];
  if (!periods.some((period) => period.ServiceTypeIdentifier === QUALIFIED_CA_TYPE)) return [];
  const statusHistory = periods
    .map(toStatusChange)
    .sort((left, right) => Date.parse(right.since) - Date.parse(left.since));

  const encodings = (current.ServiceDigitalIdentity?.DigitalId ?? []).flatMap(
    (identity) => identity?.X509Certificate ?? [],
  );
  return encodings.map((base64) => {
    const certificate = readOrNull(() => readCertificate(fromBinaryString(atob(base64))));
    // Skipping it would silently turn every signature of that provider Indeterminate.
    if (!certificate) {
      throw new ParseError(
        'xml-malformed',
        `CA certificate ${base64.slice(0, 48)}... is unreadable`,
      );
    }
    const { subjectKey, publicKeyInfo } = certificate;
    return { subjectKey, publicKeyInfo: btoa(publicKeyInfo), statusHistory };
  });
}

/** Reduces an ETSI TS 119 612 list to its CA/QC services. Throws `ParseError` for anything else. */
export function convertTrustedList(xmlText: string): TrustedList {
  const result = documentSchema.safeParse(parseXml(xmlText));
  if (!result.success) {
    const path = result.error.issues[0]?.path.join('/') ?? '';
    throw new ParseError('xml-malformed', `Not a trusted list: ${path} is absent or invalid`);
  }
  const { SchemeInformation, TrustServiceProviderList } = result.data.TrustServiceStatusList;
  const authorities = TrustServiceProviderList.TrustServiceProvider.flatMap(
    (provider) => provider.TSPServices.TSPService,
  ).flatMap(toAuthorities);
  if (authorities.length === 0) {
    throw new ParseError('xml-malformed', 'The trusted list has no CA/QC service');
  }
  return {
    issuedAt: SchemeInformation.ListIssueDateTime,
    nextUpdateAt: SchemeInformation.NextUpdate.dateTime,
    authorities,
  };
}
