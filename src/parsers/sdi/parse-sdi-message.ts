import { ParseError } from '../parse-error';
import type { XmlDocument } from '../xml/parse-xml';
import { getChild, getChildren, getText, type XmlElement } from '../xml/xml-element';
import { parseXmlDate, readCode } from '../xml/xml-values';
import type { SdiMessage, SdiMessageType } from './sdi.types';

/** A `decision` becomes accepted or refused according to its `Esito`. */
const TYPES_BY_ROOT = new Map<string, SdiMessageType | 'decision'>([
  ['MetadatiInvioFile', 'metadata'],
  ['FileMetadati', 'metadata'],
  ['metadatiFattura', 'portal-metadata'],
  ['RicevutaConsegna', 'delivered'],
  ['NotificaScarto', 'rejected'],
  ['RicevutaScarto', 'rejected'],
  ['NotificaMancataConsegna', 'not-delivered'],
  ['RicevutaImpossibilitaRecapito', 'not-delivered'],
  ['NotificaEsito', 'decision'],
  ['NotificaEsitoCommittente', 'decision'],
  ['ScartoEsitoCommittente', 'decision-rejected'],
  ['NotificaDecorrenzaTermini', 'decision-period-expired'],
  ['AttestazioneTrasmissioneFattura', 'undeliverable'],
]);
const TYPES_BY_OUTCOME = new Map<string | null, SdiMessageType>([
  ['EC01', 'accepted-by-recipient'],
  ['EC02', 'refused-by-recipient'],
]);

export function isSdiRoot(rootName: string): boolean {
  return TYPES_BY_ROOT.has(rootName);
}

function parseSha256(text: string | null): string | null {
  return text !== null && /^[0-9a-f]{64}$/i.test(text) ? text.toLowerCase() : null;
}

function readPortalMetadata(root: XmlElement): SdiMessage {
  const entries = getChildren(root, 'metadato');
  const getValue = (name: string) =>
    getText(entries.find((entry) => readCode(entry, 'nome') === name) ?? null, 'valore');
  return {
    type: 'portal-metadata',
    sdiId: getValue('IDFILE'),
    invoiceFileName: getValue('NOMEFILE'),
    invoiceFileHash: parseSha256(getValue('HASHFILE')),
    // The portal publishes no schema for this file, so the Italian date order is read too.
    date: parseXmlDate(
      getValue('DATAACCOGLIENZA')?.replace(/^(\d{2})\/(\d{2})\/(\d{4})/, '$3-$2-$1') ?? null,
    ),
    reasons: [],
  };
}

function readDecisionType(decision: XmlElement): SdiMessageType {
  const type = TYPES_BY_OUTCOME.get(readCode(decision, 'Esito'));
  if (!type) throw new ParseError('xml-malformed', 'Esito is neither EC01 nor EC02');
  return type;
}

/** A rejection lists errors; the other messages have at most one description. */
function readReasons(content: XmlElement): SdiMessage['reasons'] {
  const errors = getChildren(getChild(content, 'ListaErrori'), 'Errore');
  return (errors.length > 0 ? errors : [content])
    .map((element) => ({
      code: getText(element, 'Codice') ?? getText(element, 'Scarto'),
      description: getText(element, 'Descrizione') ?? '',
    }))
    .filter(({ code, description }) => code !== null || description !== '');
}

export function parseSdiMessage({ rootName, root }: XmlDocument): SdiMessage {
  const type = TYPES_BY_ROOT.get(rootName);
  if (!type) throw new RangeError(`rootName ${rootName} is not an SdI message`);
  if (type === 'portal-metadata') return readPortalMetadata(root);
  // `NotificaEsito` wraps the message that the recipient sent.
  const content = getChild(root, 'EsitoCommittente') ?? root;
  return {
    type: type === 'decision' ? readDecisionType(content) : type,
    sdiId: getText(root, 'IdentificativoSdI'),
    invoiceFileName: getText(root, 'NomeFile'),
    invoiceFileHash: parseSha256(getText(root, 'Hash') ?? getText(root, 'HashFileOriginale')),
    date: parseXmlDate(
      getText(root, 'DataOraConsegna') ??
        getText(root, 'DataMessaADisposizione') ??
        getText(root, 'DataOraRicezione'),
    ),
    reasons: readReasons(content),
  };
}
