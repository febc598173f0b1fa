import type { SqlExecutor } from '@/database/database';
import { selectIds } from '@/database/sql';

import { CONTACT_MATCHES_WORDS } from '../contacts/contact.repository';

export interface CounterpartyOption {
  id: number;
  name: string;
  vatId: string | null;
}

export async function hasListedDocuments(executor: SqlExecutor): Promise<boolean> {
  const ids = await selectIds(executor, 'SELECT id FROM documents WHERE is_listed LIMIT 1');
  return ids.length > 0;
}

/** Returns the years that have a document, newest first, with one index lookup for each. */
export async function listYears(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.getAll<{ year: string }>(
    `WITH RECURSIVE years (year) AS (
       SELECT substr(max(date), 1, 4) FROM documents WHERE is_listed
       UNION ALL
       SELECT (SELECT substr(max(date), 1, 4) FROM documents WHERE is_listed AND date < year)
       FROM years WHERE year IS NOT NULL)
     SELECT year FROM years WHERE year IS NOT NULL`,
  );
  return rows.map(({ year }) => year);
}

/** Returns contacts that have a document and match every normalised word. */
export function listCounterparties(executor: SqlExecutor, words: readonly string[], limit: number) {
  return executor.getAll<CounterpartyOption>(
    `SELECT id, name, vat_id AS vatId FROM contacts
     WHERE EXISTS (SELECT 1 FROM documents WHERE counterparty_id = contacts.id)
       AND ${CONTACT_MATCHES_WORDS}
     ORDER BY sort_name LIMIT ?`,
    [JSON.stringify(words), limit],
  );
}

export async function findCounterpartyName(executor: SqlExecutor, contactId: number) {
  const contact = await executor.getFirst<{ name: string }>(
    'SELECT name FROM contacts WHERE id = ?',
    [contactId],
  );
  return contact?.name ?? null;
}
