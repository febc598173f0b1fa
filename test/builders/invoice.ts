import type { Bytes } from '@/lib/bytes';

import { buildOrdinaryBody, buildSimplifiedBody } from './invoice-body';
import { buildFields, buildSection, buildXmlDocument } from './invoice-markup';
import type { InvoiceOptions, PartyOptions } from './invoice-options';

export { DEFAULT_IBAN } from './invoice-body';
export type { InvoiceOptions } from './invoice-options';

const NAMESPACE = 'http://ivaservizi.agenziaentrate.gov.it/docs/xsd/fatture';

export const DEFAULT_SUPPLIER = {
  name: 'Officina Bellandi S.r.l.',
  vatId: 'IT00990000010',
  taxCode: null,
  street: 'Via dei Tigli 12',
  postalCode: '10121',
  town: 'Torino',
  province: 'TO',
  country: 'IT',
  taxRegime: 'RF01',
} satisfies PartyOptions;

export const DEFAULT_CUSTOMER = {
  name: 'Studio Marchetti S.n.c.',
  vatId: 'IT00990000028',
  taxCode: null,
  street: 'Corso Garibaldi 48',
  postalCode: '40124',
  town: 'Bologna',
  province: 'BO',
  country: 'IT',
} satisfies PartyOptions;

function buildVatId(name: string, vatId: string | null): string {
  return buildSection(
    name,
    buildFields({ IdPaese: vatId?.slice(0, 2), IdCodice: vatId?.slice(2) }),
  );
}

function buildPartyParts(party: PartyOptions) {
  const address = {
    Indirizzo: party.street,
    CAP: party.postalCode,
    Comune: party.town,
    Provincia: party.province,
    Nazione: party.country,
  };
  return {
    ids: buildVatId('IdFiscaleIVA', party.vatId) + buildFields({ CodiceFiscale: party.taxCode }),
    name: buildFields({ Denominazione: party.name }),
    taxRegime: buildFields({ RegimeFiscale: party.taxRegime }),
    office: buildSection('Sede', buildFields(address)),
    contacts: buildSection('Contatti', buildFields({ Telefono: party.phone, Email: party.email })),
  };
}

function buildOrdinaryParty(elementName: string, party: PartyOptions): string {
  const { ids, name, taxRegime, office, contacts } = buildPartyParts(party);
  const identity = buildSection('DatiAnagrafici', ids, buildSection('Anagrafica', name), taxRegime);
  return buildSection(elementName, identity, office, contacts);
}

function buildSimplifiedSupplier(party: PartyOptions): string {
  const { ids, name, taxRegime, office } = buildPartyParts(party);
  return buildSection('CedentePrestatore', ids, name, office, taxRegime);
}

function buildSimplifiedCustomer(party: PartyOptions): string {
  const { ids, name, office } = buildPartyParts(party);
  return buildSection(
    'CessionarioCommittente',
    buildSection('IdentificativiFiscali', ids),
    party.name !== '' && buildSection('AltriDatiIdentificativi', name, office),
  );
}

/**
 * Builds a FatturaPA file with consistent totals. The default is invoice 1 of 2026-03-31: one line
 * of 100.00 + 22% = 122.00, payable by transfer to `DEFAULT_IBAN` on 2026-04-30.
 */
export function buildInvoiceXml(options: InvoiceOptions = {}): string {
  const { format = 'FPR12', bodies = [{}] } = options;
  const isSimplified = format === 'FSM10';
  const supplier = { ...DEFAULT_SUPPLIER, ...options.supplier };
  const customer = { ...DEFAULT_CUSTOMER, ...options.customer };
  const header = buildSection(
    'FatturaElettronicaHeader',
    buildSection(
      'DatiTrasmissione',
      buildVatId('IdTrasmittente', supplier.vatId),
      buildFields({
        ProgressivoInvio: '00001',
        FormatoTrasmissione: format,
        CodiceDestinatario: format === 'FPA12' ? 'UF0000' : '0000000',
      }),
    ),
    isSimplified
      ? buildSimplifiedSupplier(supplier)
      : buildOrdinaryParty('CedentePrestatore', supplier),
    isSimplified
      ? buildSimplifiedCustomer(customer)
      : buildOrdinaryParty('CessionarioCommittente', customer),
  );
  const buildBody = isSimplified ? buildSimplifiedBody : buildOrdinaryBody;
  return buildXmlDocument(
    isSimplified ? 'FatturaElettronicaSemplificata' : 'FatturaElettronica',
    `versione="${format}" xmlns:p="${NAMESPACE}/${isSimplified ? 'v1.0' : 'v1.2'}"`,
    [header, ...bodies.map((body) => buildBody({ ...options, ...body }))],
  );
}

export function buildInvoiceBytes(options?: InvoiceOptions): Bytes {
  return new TextEncoder().encode(buildInvoiceXml(options));
}
