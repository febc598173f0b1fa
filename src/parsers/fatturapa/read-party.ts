import { joinTexts } from '@/lib/text';

import { getChild, getText, type XmlElement } from '../xml/xml-element';
import { readCode } from '../xml/xml-values';
import type { Party } from './fatturapa.types';

function readVatId(identifiers: XmlElement | null): string | null {
  const code = readCode(identifiers, 'IdFiscaleIVA', 'IdCodice');
  if (code === null) return null;
  const country = readCode(identifiers, 'IdFiscaleIVA', 'IdPaese') ?? '';
  // An Italian code is all digits, so `IT` in it is a repeated prefix. A foreign one can have letters.
  return country === 'IT' && code.startsWith('IT') ? code : country + code;
}

function readName(names: XmlElement | null): string {
  const personalNames = [getText(names, 'Nome'), getText(names, 'Cognome')];
  return getText(names, 'Denominazione') ?? joinTexts(personalNames, ' ');
}

function readAddress(office: XmlElement | null): string | null {
  const province = getText(office, 'Provincia');
  const street = [getText(office, 'Indirizzo'), getText(office, 'NumeroCivico')];
  const town = [getText(office, 'CAP'), getText(office, 'Comune'), province && `(${province})`];
  return joinTexts([joinTexts(street, ' '), joinTexts(town, ' ')], ', ') || null;
}

/** Reads `CedentePrestatore` or `CessionarioCommittente`, in the ordinary or the simplified form. */
export function readParty(party: XmlElement | null): Party {
  const identifiers =
    getChild(party, 'DatiAnagrafici') ?? getChild(party, 'IdentificativiFiscali') ?? party;
  const details = getChild(party, 'AltriDatiIdentificativi') ?? party;
  const office = getChild(details, 'Sede');
  return {
    name: readName(getChild(identifiers, 'Anagrafica') ?? details),
    vatId: readVatId(identifiers),
    taxCode: readCode(identifiers, 'CodiceFiscale'),
    address: readAddress(office),
    country: readCode(office, 'Nazione'),
    taxRegime: readCode(identifiers, 'RegimeFiscale'),
    email: getText(party, 'Contatti', 'Email'),
    phone: getText(party, 'Contatti', 'Telefono'),
  };
}
