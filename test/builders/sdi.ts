import type { Bytes } from '@/lib/bytes';
import type { IsoDate } from '@/lib/dates';
import type { SdiMessage, SdiMessageType } from '@/parsers/sdi/sdi.types';

import { buildFields, buildSection, buildXmlDocument } from './invoice-markup';

interface SdiFileOptions {
  sdiId?: string;
  invoiceFileName?: string;
  invoiceFileHash?: string;
  date?: IsoDate;
}

interface SdiReceiptOptions extends SdiFileOptions {
  /** Defaults to `delivered`. */
  type?: Exclude<SdiMessageType, 'portal-metadata'>;
  reasons?: SdiMessage['reasons'];
}

const DEFAULTS = {
  sdiId: '9900000001',
  invoiceFileName: 'IT00990000010_00001.xml',
  date: '2026-04-01',
};
const ROOT_NAMES = {
  metadata: 'FileMetadati',
  delivered: 'RicevutaConsegna',
  rejected: 'RicevutaScarto',
  'not-delivered': 'RicevutaImpossibilitaRecapito',
  'accepted-by-recipient': 'NotificaEsito',
  'refused-by-recipient': 'NotificaEsito',
  'decision-rejected': 'ScartoEsitoCommittente',
  'decision-period-expired': 'NotificaDecorrenzaTermini',
  undeliverable: 'AttestazioneTrasmissioneFattura',
};
const RECEIPT_NAMESPACE = 'http://ivaservizi.agenziaentrate.gov.it/docs/xsd/fattura/messaggi/v1.0';

function buildOutcome({ type, reasons = [] }: SdiReceiptOptions): string {
  if (type === 'accepted-by-recipient' || type === 'refused-by-recipient') {
    const outcome = type === 'accepted-by-recipient' ? 'EC01' : 'EC02';
    const fields = buildFields({ Esito: outcome, Descrizione: reasons[0]?.description });
    return buildSection('EsitoCommittente', fields);
  }
  const errors = reasons.map(({ code, description }) =>
    buildSection('Errore', buildFields({ Codice: code, Descrizione: description })),
  );
  return buildSection('ListaErrori', ...errors);
}

export function buildSdiReceiptBytes(options: SdiReceiptOptions = {}): Bytes {
  const { sdiId, invoiceFileName, invoiceFileHash, date, type } = { ...DEFAULTS, ...options };
  const fields = buildFields({
    IdentificativoSdI: sdiId,
    NomeFile: invoiceFileName,
    Hash: invoiceFileHash,
    DataOraRicezione: `${date}T09:30:00.000+02:00`,
  });
  return new TextEncoder().encode(
    buildXmlDocument(ROOT_NAMES[type ?? 'delivered'], `xmlns:p="${RECEIPT_NAMESPACE}"`, [
      fields,
      buildOutcome(options),
    ]),
  );
}

/** Builds the `<invoice file name>_metaDato.xml` of a bulk download from the tax portal. */
export function buildPortalMetadataBytes(options: SdiFileOptions = {}): Bytes {
  const { sdiId, invoiceFileName, invoiceFileHash, date } = { ...DEFAULTS, ...options };
  const entries = Object.entries({
    idfile: sdiId,
    dataaccoglienza: `${date}T09:30:00.000+02:00`,
    nomefile: invoiceFileName,
    hashfile: invoiceFileHash,
  }).map(([name, value]) => buildSection('metadato', buildFields({ nome: name, valore: value })));
  return new TextEncoder().encode(
    buildXmlDocument('metadatiFattura', 'xmlns:p="urn:xml.fatturazione.sogei.it"', entries),
  );
}
