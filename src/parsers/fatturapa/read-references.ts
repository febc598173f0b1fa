import { getChildren, getText, type XmlElement } from '../xml/xml-element';
import { parseXmlDate, readCode } from '../xml/xml-values';
import type { DocumentReference } from './fatturapa.types';

interface ReferenceSource {
  type: DocumentReference['type'];
  name: string;
  numberName?: string;
  dateName?: string;
}

const REFERENCE_SOURCES: readonly ReferenceSource[] = [
  { type: 'order', name: 'DatiOrdineAcquisto' },
  { type: 'contract', name: 'DatiContratto' },
  { type: 'agreement', name: 'DatiConvenzione' },
  { type: 'receipt', name: 'DatiRicezione' },
  { type: 'invoice', name: 'DatiFattureCollegate' },
  { type: 'invoice', name: 'DatiFatturaRettificata', numberName: 'NumeroFR', dateName: 'DataFR' },
  { type: 'delivery-note', name: 'DatiDDT', numberName: 'NumeroDDT', dateName: 'DataDDT' },
];

/** Issuers repeat a reference for each line that it covers; it is returned once. */
export function readReferences(generalData: XmlElement | null): DocumentReference[] {
  const references = REFERENCE_SOURCES.flatMap(({ type, name, numberName, dateName }) =>
    getChildren(generalData, name).map((element) => ({
      type,
      number: getText(element, numberName ?? 'IdDocumento'),
      date: parseXmlDate(getText(element, dateName ?? 'Data')),
      cig: readCode(element, 'CodiceCIG'),
      cup: readCode(element, 'CodiceCUP'),
    })),
  ).filter(({ number, date, cig, cup }) => (number ?? date ?? cig ?? cup) !== null);
  return [...new Map(references.map((item) => [JSON.stringify(item), item])).values()];
}
