import { isPresent, removeDuplicates } from '@/lib/arrays';
import type { EmailMessage } from '@/parsers/email/email.types';
import type { ParsedInvoice, Party } from '@/parsers/fatturapa/fatturapa.types';

export function listInvoiceTexts(invoice: ParsedInvoice, counterparty: Party, fileName: string) {
  const texts = [
    counterparty.name,
    invoice.number,
    ...invoice.lines.map(({ description }) => description),
    ...invoice.notes,
    counterparty.vatId,
    counterparty.taxCode,
    ...invoice.payments.map(({ iban }) => iban),
    ...invoice.references.flatMap(({ cig, cup }) => [cig, cup]),
    fileName,
  ];
  return removeDuplicates(texts.filter(isPresent));
}

export function listEmailTexts(message: EmailMessage, fileName: string) {
  const { fromName, fromAddress, subject, bodyText } = message;
  return [fromName, fromAddress, subject, bodyText, fileName].filter(isPresent);
}
