import type { Bytes } from '@/lib/bytes';

import type { SigningSubtle } from '../../test/builders/certificate-signature';
import { buildEmail, buildPec } from '../../test/builders/email';
import { buildEnvelope } from '../../test/builders/envelope';
import { buildInvoiceBytes } from '../../test/builders/invoice';
import type { PartyOptions } from '../../test/builders/invoice-options';
import { buildPdf } from '../../test/builders/pdf';
import { PARTIES } from './sample-parties';

const SENT_AT = '2027-01-08T09:15:00.000Z';

function buildInvoice(supplier: PartyOptions, number: string, description: string): Bytes {
  const lines = [{ description, unitPrice: 240 }];
  return buildInvoiceBytes({
    supplier,
    customer: PARTIES.owner,
    number,
    date: '2027-01-08',
    lines,
  });
}

function buildInvoicePec(
  supplier: PartyOptions,
  subject: string,
  fileName: string,
  content: Bytes,
) {
  return buildPec({
    from: `${supplier.name} <${supplier.email ?? ''}>`,
    to: PARTIES.owner.email,
    subject,
    date: SENT_AT,
    attachments: [
      { fileName, content },
      { fileName: 'copia-di-cortesia.pdf', content: buildPdf(subject) },
    ],
  });
}

/** A signed invoice, a plain one, a message without attachments and a truncated invoice. */
export async function buildSampleMessages(subtle: SigningSubtle): Promise<Bytes[]> {
  const { printer, utility, workshop } = PARTIES;
  const signedInvoice = await buildEnvelope(buildInvoice(printer, 'P/12', 'Stampa pieghevoli'), {
    subtle,
  });
  const plainInvoice = buildInvoice(utility, 'E/3307', 'Conguaglio energia elettrica');
  const truncatedInvoice = buildInvoice(workshop, 'B/4', 'Manutenzione').slice(0, 900);
  return [
    buildInvoicePec(printer, 'Fattura P/12', `${printer.vatId}_00P12.xml.p7m`, signedInvoice),
    buildInvoicePec(utility, 'Fattura E/3307', `${utility.vatId}_E3307.xml`, plainInvoice),
    buildEmail({ subject: 'Orari di gennaio', date: SENT_AT, text: 'Riapriamo lunedì.' }),
    buildInvoicePec(workshop, 'Fattura B/4', `${workshop.vatId}_000B4.xml`, truncatedInvoice),
  ];
}
