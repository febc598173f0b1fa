import type { Services } from '@/services/create-services';

import type { InvoiceOptions } from '../builders/invoice';
import { createTestServices, importInvoice } from './test-services';

export const OTHER_IBAN = 'DE89370400440532013000';
export const INVALID_IBAN = 'IT61X0542811101000000123456';

export async function getInvoiceDetail({ invoiceService }: Services, invoiceId: number) {
  const detail = await invoiceService.getInvoice(invoiceId);
  if (!detail) throw new Error(`invoiceId ${invoiceId} does not exist`);
  return detail;
}

/** Imports one invoice into a new archive and reads it back. */
export async function importInvoiceDetail(options: InvoiceOptions = {}) {
  const services = await createTestServices();
  return getInvoiceDetail(services, await importInvoice(services, options));
}
