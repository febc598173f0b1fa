import { writeFileSync } from 'node:fs';

import { buildLicenseList, LICENSE_LIST_PATH } from './licenses/build-license-list';

/** One entry a line keeps the file small and its diffs readable. */
const formatEntries = (entries: readonly unknown[]) =>
  `[\n${entries.map((entry) => JSON.stringify(entry)).join(',\n')}\n]`;

const { packages, paragraphs } = buildLicenseList();
writeFileSync(
  LICENSE_LIST_PATH,
  `{"packages":${formatEntries(packages)},"paragraphs":${formatEntries(paragraphs)}}\n`,
);
console.log(`Wrote ${packages.length} packages to ${LICENSE_LIST_PATH}.`);
