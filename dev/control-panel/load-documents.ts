import { addCalendarDays, toIsoDate } from '@/lib/dates';

import type { SigningSubtle } from '../../test/builders/certificate-signature';
import { buildPec } from '../../test/builders/email';
import { buildInvoiceBytes } from '../../test/builders/invoice';
import type { DevSession } from '../dev-session';
import { createIncomingFile } from '../file-picker.fake';
import { buildSampleFiles, SAMPLE_OWN_VAT_ID } from '../samples/build-sample-files';
import { buildStressFiles } from '../samples/build-stress-files';
import { PARTIES } from '../samples/sample-parties';
import type { SampleFile } from '../samples/sample.types';

const PAID_AFTER_DAY_COUNT = 31;
/** So that the archive shows overdue invoices. */
const OLD_UNPAID_INVOICE_COUNT = 2;
const ADVANCE_PAYMENT_RATIO = 0.3;

const getToday = ({ platform }: DevSession) => toIsoDate(platform.clock.getNow());

async function importSampleFiles(session: DevSession, files: SampleFile[]) {
  const { importService, ownIdService } = session.getServices();
  await ownIdService.setOwnVatId(SAMPLE_OWN_VAT_ID);
  await importService.importFiles(files.map(({ name, bytes }) => createIncomingFile(name, bytes)));
}

export async function loadSampleDocuments(
  session: DevSession,
  subtle: SigningSubtle,
): Promise<void> {
  const today = getToday(session);
  await importSampleFiles(session, await buildSampleFiles(today, subtle));

  const { database, paymentService } = session.getServices();
  const oldInvoices = await database.getAll<{ id: number }>(
    `SELECT id FROM documents
     WHERE payment_status = 'unpaid' AND date < ? AND coalesce(due_date, date) < ?
     ORDER BY date DESC, id`,
    [addCalendarDays(today, -PAID_AFTER_DAY_COUNT), today],
  );
  const paidIds = oldInvoices.slice(OLD_UNPAID_INVOICE_COUNT).map(({ id }) => id);
  await paymentService.setPaymentStatus(paidIds, 'paid');

  const largestReceivable = await database.getFirst<{ id: number; openCents: number }>(
    `SELECT id, open_cents AS openCents FROM documents
     WHERE payment_status = 'unpaid' AND direction = 'issued' ORDER BY open_cents DESC`,
  );
  if (!largestReceivable) return;
  const { id, openCents } = largestReceivable;
  await paymentService.setPaidAmount(id, Math.round(openCents * ADVANCE_PAYMENT_RATIO));
}

export function loadStressDocuments(session: DevSession): Promise<void> {
  return importSampleFiles(session, buildStressFiles(getToday(session)));
}

/** Builds a PEC message that carries a new invoice for the owner of the samples. */
export function buildInvoiceMessage(session: DevSession, serialNumber: number) {
  const number = `PEC/${serialNumber}`;
  const content = buildInvoiceBytes({ number, date: getToday(session), customer: PARTIES.owner });
  return buildPec({
    subject: `Fattura ${number}`,
    date: session.platform.clock.getNow().toISOString(),
    attachments: [{ fileName: `fattura-${serialNumber}.xml`, content }],
  });
}
