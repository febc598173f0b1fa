import fc from 'fast-check';

import { addCalendarDays } from '@/lib/dates';
import { sumCents } from '@/lib/money';
import { normalizeText } from '@/lib/normalize-text';

import { buildEmail } from '../../../test/builders/email';
import { buildEnvelope } from '../../../test/builders/envelope';
import { buildInvoiceBytes } from '../../../test/builders/invoice';
import { activatePro } from '../../../test/support/activate-pro';
import { listAllPages, withTotal } from '../../../test/support/search';
import {
  getSortValue,
  searchInMemory,
  type ReferenceDocument,
} from '../../../test/support/search-reference';
import { createTestServices, importFile } from '../../../test/support/test-services';
import { requireDocument } from '../documents/document.repository';
import { SORT_FIELDS, SORT_ORDERS, type DocumentQuery } from './search.types';

const SEED = 20270110;
const TODAY = '2027-01-10';
const USER = { name: 'Marta Ferri', vatId: 'IT00990000999', taxCode: null };
const PARTY_NAMES = ['Caffè', 'caffe', 'Èlite', 'Dell’Orto', 'Zeta', '3 Colli', 'Aurora', 'Baldo'];
const ITEM_WORDS = ['Stampa', 'catalogo', 'città', '50%', 'a_b', '"NEAR"', '🧾', 'rif.122', 'x'];
/** Eight parties make 560 invoices, so that a word in all of them is past the limit of a rare one. */
const INVOICES_PER_PARTY = 70;

const date = fc.nat(120).map((dayCount) => addCalendarDays('2026-10-15', dayCount));
const description = fc
  .subarray(ITEM_WORDS, { minLength: 1, maxLength: 3 })
  .map((words) => words.join(' '));
const invoiceSpecification = fc.record({
  date,
  description,
  dueDate: fc.option(date),
  amount: fc.constantFrom(7, 122, 250.5, 1830),
  currency: fc.constantFrom('EUR', 'EUR', 'USD'),
  documentType: fc.constantFrom('TD01', 'TD01', 'TD01', 'TD04', 'TD17'),
});

const optional = <Value>(arbitrary: fc.Arbitrary<Value>) =>
  fc.oneof({ weight: 6, arbitrary: fc.constant(undefined) }, { weight: 1, arbitrary });
const dateRange = fc.record({ from: date, to: date }, { requiredKeys: [] });
const searchWord = fc.constantFrom(
  ...ITEM_WORDS,
  ...PARTY_NAMES,
  ...[
    'srl',
    'S.r.l.',
    'sr',
    'l',
    'talog',
    '122',
    '7',
    '1.830,00',
    '250.50',
    '0003',
    '%',
    '*',
    'zq',
  ],
);
const documentQuery: fc.Arbitrary<DocumentQuery> = fc.record({
  text: fc.array(searchWord, { maxLength: 2 }).map((words) => words.join(' ')),
  sort: fc.record({
    field: fc.constantFrom(...SORT_FIELDS),
    order: fc.constantFrom(...SORT_ORDERS),
  }),
  filters: fc.record({
    kinds: optional(fc.subarray(['invoice', 'signed', 'email', 'other'] as const)),
    direction: optional(fc.constantFrom('received', 'issued')),
    paymentStatuses: optional(fc.subarray(['unpaid', 'partial', 'paid', 'overdue'] as const)),
    signatureStatuses: optional(fc.subarray(['valid', 'invalid', 'none'] as const)),
    counterpartyId: optional(fc.integer({ min: 1, max: PARTY_NAMES.length })),
    dateRange: optional(dateRange),
    dueDateRange: optional(dateRange),
    minTotalCents: optional(fc.constantFrom(0, 12200, 12201)),
    maxTotalCents: optional(fc.constantFrom(700, 25050)),
    currency: optional(fc.constantFrom('EUR', 'USD')),
    tagIds: optional(fc.subarray([1, 2])),
  }),
});

type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** Returns the searchable text of each new document by its id. */
async function importInvoicesOfParty(services: TestServices, name: string, partyIndex: number) {
  const party = { name: `${name} S.r.l.`, vatId: `IT0099000000${partyIndex}`, taxCode: null };
  const specifications = fc.sample(invoiceSpecification, {
    seed: SEED + partyIndex,
    numRuns: INVOICES_PER_PARTY,
  });
  const bytes = buildInvoiceBytes({
    ...(partyIndex % 3 === 0
      ? { supplier: USER, customer: party }
      : { supplier: party, customer: USER }),
    bodies: specifications.map((specification, index) => ({
      ...specification,
      ...withTotal(specification.amount, specification.description),
      number: `${partyIndex}/${index}`,
      payments: [{ dueDate: specification.dueDate, iban: null }],
    })),
  });
  const content =
    partyIndex < 2 ? await buildEnvelope(bytes, { isContentAltered: partyIndex === 1 }) : bytes;
  const { documentIds } = await importFile(services, 'f.xml', content);
  return specifications.map((specification, index) => ({
    id: documentIds[index],
    text: `${party.name} ${party.vatId} ${partyIndex}/${index} ${specification.description} f.xml`,
  }));
}

async function fillArchive(services: TestServices): Promise<ReferenceDocument[]> {
  await services.ownIdService.setOwnVatId(USER.vatId);
  const entries: { id: number; text: string }[] = [];
  for (const [index, name] of PARTY_NAMES.entries()) {
    entries.push(...(await importInvoicesOfParty(services, name, index)));
  }
  for (const [index, subject] of fc.sample(description, { seed: SEED, numRuns: 35 }).entries()) {
    const email = buildEmail({ from: 'Posta <p@example.com>', subject, text: `n${index}` });
    const { documentIds } = await importFile(services, 'm', email);
    entries.push({ id: documentIds[0], text: `Posta p@example.com ${subject} n${index} m` });
  }

  const listIds = (divisor: number) =>
    entries.map(({ id }) => id).filter((id) => id % divisor === 0);
  await services.paymentService.setPaymentStatus(listIds(4), 'paid');
  for (const id of listIds(37).slice(0, 12)) await services.paymentService.setPaidAmount(id, 100);
  await activatePro(services);
  await services.tagService.addTag(listIds(3), 'Thirds');
  await services.tagService.addTag(listIds(5), 'Fifths');

  return Promise.all(
    entries.map(async ({ id, text }) => {
      const document = await requireDocument(services.database, id);
      return {
        ...document,
        text: normalizeText(text),
        openDueDates:
          document.dueDate && document.paymentStatus !== 'paid' ? [document.dueDate] : [],
        tagIds: [...(id % 3 === 0 ? [1] : []), ...(id % 5 === 0 ? [2] : [])],
      };
    }),
  );
}

describe('searchService against an in-memory reference', () => {
  let services: TestServices;
  let documents: ReferenceDocument[];

  beforeAll(async () => {
    services = await createTestServices();
    documents = await fillArchive(services);
  });

  const checkQueries = (
    check: (query: DocumentQuery, expected: ReferenceDocument[]) => Promise<void>,
  ) =>
    fc.assert(
      fc.asyncProperty(documentQuery, (query) =>
        check(query, searchInMemory(documents, query, TODAY)),
      ),
      { seed: SEED, numRuns: 250 },
    );

  it('pages through the same documents in the same order, with the same month counts', () =>
    checkQueries(async (query, expected) => {
      const pages = await listAllPages(services, query);

      expect(pages.flatMap((page) => page.documents.map(({ id }) => id))).toEqual(
        expected.map(({ id }) => id),
      );
      const sortValues = expected.map((document) =>
        String(getSortValue(document, query.sort.field)),
      );
      for (const [month, count] of pages.flatMap((page) => Object.entries(page.monthCounts))) {
        expect(count).toBe(sortValues.filter((value) => value.startsWith(month)).length);
      }
    }));

  it('selects, counts and sums the same documents', () =>
    checkQueries(async (query, expected) => {
      const ids = await services.searchService.listDocumentIds(query);
      const { documentCount, sums } = await services.searchService.getTotals(query);

      expect(ids).toEqual(expected.map(({ id }) => id).sort((a, b) => a - b));
      expect(documentCount).toBe(expected.length);
      const invoices = expected.filter(({ paymentStatus }) => paymentStatus !== null);
      const getKey = (item: { currency: string | null; direction: string }) =>
        `${item.currency} ${item.direction}`;
      expect(new Set(sums.map(getKey))).toEqual(new Set(invoices.map(getKey)));
      for (const sum of sums) {
        const summed = invoices.filter((invoice) => getKey(invoice) === getKey(sum));
        expect(sum.totalCents).toBe(sumCents(summed.map(({ totalCents }) => totalCents ?? 0)));
      }
    }));
});
