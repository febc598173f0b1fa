import { readFileSync } from 'node:fs';

import { dependencies } from '../../package.json';
import { listPackageLicenses } from '@/services/legal/licenses';

import { buildLicenseList, LICENSE_LIST_PATH } from './build-license-list';

const findPackage = (name: string) => listPackageLicenses().find((item) => item.name === name);

it('matches the committed list, which `npm run update-licenses` rewrites', () => {
  expect(JSON.parse(readFileSync(LICENSE_LIST_PATH, 'utf8'))).toEqual(buildLicenseList());
});

it('lists every production dependency', () => {
  expect(Object.keys(dependencies).filter((name) => !findPackage(name))).toEqual([]);
});

it('leaves out development tools', () => {
  expect(findPackage('@playwright/test')).toBeUndefined();
});

it.each([
  ['react', 'Copyright (c) Meta Platforms'],
  ['@expo-google-fonts/inter', 'SIL OPEN FONT LICENSE'],
  ['SQLCipher', 'ZETETIC LLC'],
])('keeps the notice of %s', (name, notice) => {
  expect(findPackage(name).paragraphs.join(' ')).toContain(notice);
});
