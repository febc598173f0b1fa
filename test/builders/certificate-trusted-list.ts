import { toBinaryString } from '@/lib/binary-string';
import type { Bytes } from '@/lib/bytes';

export interface ServicePeriod {
  /** The end of the ETSI service type URI. */
  type?: string;
  status: string;
  since: string;
}

export interface ListedService extends ServicePeriod {
  certificate: Bytes;
  history?: ServicePeriod[];
}

function buildPeriod({ type = 'CA/QC', status, since }: ServicePeriod): string {
  return `<ServiceTypeIdentifier>http://uri.etsi.org/TrstSvc/Svctype/${type}</ServiceTypeIdentifier>
    <ServiceName><Name xml:lang="en">Esempio</Name></ServiceName>
    <ServiceStatus>http://uri.etsi.org/TrstSvc/TrustedList/Svcstatus/${status}</ServiceStatus>
    <StatusStartingTime>${since}</StatusStartingTime>`;
}

function buildService(service: ListedService): string {
  const base64 = btoa(toBinaryString(service.certificate)).replace(/.{64}/g, '$&\n');
  const history = (service.history ?? []).map(
    (period) => `<ServiceHistoryInstance>${buildPeriod(period)}</ServiceHistoryInstance>`,
  );
  return `<TSPService>
    <ServiceInformation>${buildPeriod(service)}
      <ServiceDigitalIdentity>
        <DigitalId><X509SubjectName>CN=Esempio</X509SubjectName></DigitalId>
        <DigitalId><X509Certificate>${base64}</X509Certificate></DigitalId>
      </ServiceDigitalIdentity>
    </ServiceInformation>
    <ServiceHistory>${history.join('')}</ServiceHistory>
  </TSPService>`;
}

/** Builds an ETSI TS 119 612 list issued on 1 January 2026, with its next update on 1 July. */
export function buildTrustedListXml(services: ListedService[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrustServiceStatusList xmlns="http://uri.etsi.org/02231/v2#">
  <SchemeInformation>
    <ListIssueDateTime>2026-01-01T00:00:00Z</ListIssueDateTime>
    <NextUpdate><dateTime>2026-07-01T00:00:00Z</dateTime></NextUpdate>
  </SchemeInformation>
  <TrustServiceProviderList><TrustServiceProvider>
    <TSPServices>${services.map(buildService).join('')}</TSPServices>
  </TrustServiceProvider></TrustServiceProviderList>
</TrustServiceStatusList>`;
}
