import { parseArgs } from 'node:util';

import { TRUSTED_LIST_PATH } from './trusted-list/assert-trusted-list.cjs';
import { writeTrustedList } from './trusted-list/write-trusted-list';

const AGID_LIST_URL = new URL('https://eidas.agid.gov.it/TL/TSL-IT.xml');

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeError(error.cause)}` : error.message;
}

async function main(): Promise<void> {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length > 1) throw new Error('Usage: npm run update-trusted-list [-- FILE]');
  const { authorities, issuedAt, nextUpdateAt } = await writeTrustedList(
    positionals[0] ?? AGID_LIST_URL,
    TRUSTED_LIST_PATH,
  );
  console.log(`Wrote ${authorities.length} authorities to ${TRUSTED_LIST_PATH}.`);
  console.log(
    `The list was issued on ${issuedAt}; release builds accept it until ${nextUpdateAt}.`,
  );
}

main().catch((error: unknown) => {
  console.error(`The trusted list was not updated. ${describeError(error)}`);
  process.exitCode = 1;
});
