import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { LicenseList } from '@/services/legal/licenses';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
export const LICENSE_LIST_PATH = path.join(ROOT_DIRECTORY, 'src/services/legal/licenses.json');

const LICENSE_FILE_NAME = /^(licen[cs]e|copying|notice)/i;
const SQLCIPHER_SOURCE = 'node_modules/expo-sqlite/vendor/sqlcipher/sqlite3.c';
const SQLCIPHER_NOTICE = /Copyright \(c\) [\d-]+, ZETETIC LLC[^]*?SUCH DAMAGE\./;

interface LockedPackage {
  license?: string;
  dev?: boolean;
  optional?: boolean;
  devOptional?: boolean;
}

interface LicenseSource {
  name: string;
  license: string;
  text: string;
}

const readText = (...segments: string[]) =>
  readFileSync(path.join(ROOT_DIRECTORY, ...segments), 'utf8');

function readLicenseFiles(directory: string): string {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_NAME.test(entry.name))
    .map((entry) => entry.name)
    .sort()
    .map((fileName) => readText(directory, fileName))
    .join('\n\n');
}

/** Optional packages are build tools' binaries, which differ from one computer to the next. */
function listProductionPackages(): LicenseSource[] {
  const lockfile = JSON.parse(readText('package-lock.json')) as {
    packages: Record<string, LockedPackage>;
  };
  return Object.entries(lockfile.packages)
    .filter(
      ([directory, entry]) => directory && !entry.dev && !entry.optional && !entry.devOptional,
    )
    .map(([directory, { license }]) => {
      if (!license) throw new Error(`${directory} has no license field in package-lock.json`);
      const name = directory.replace(/^.*node_modules\//, '');
      return { name, license, text: readLicenseFiles(directory) };
    });
}

/** The C libraries that expo-sqlite and react-native-quick-crypto link into the app. */
function listNativeLibraries(): LicenseSource[] {
  const [sqlcipherNotice] = SQLCIPHER_NOTICE.exec(readText(SQLCIPHER_SOURCE)) ?? [];
  if (!sqlcipherNotice) throw new Error(`${SQLCIPHER_SOURCE} has no copyright notice`);
  return [
    { name: 'SQLCipher', license: 'BSD-3-Clause', text: sqlcipherNotice.replace(/^\*\*/gm, '') },
    { name: 'OpenSSL', license: 'Apache-2.0', text: '' },
  ];
}

function splitParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

export function buildLicenseList(): LicenseList {
  // Several versions of a package are listed once.
  const sourcesByName = new Map(
    [...listProductionPackages(), ...listNativeLibraries()].map((source) => [source.name, source]),
  );
  const getSortKey = ({ name }: LicenseSource) => name.replace('@', '');
  const sources = [...sourcesByName.values()].sort((first, second) =>
    getSortKey(first).localeCompare(getSortKey(second), 'en'),
  );
  const paragraphs = [...new Set(sources.flatMap(({ text }) => splitParagraphs(text)))];

  return {
    packages: sources.map(({ name, license, text }) => ({
      name,
      license,
      paragraphIndexes: splitParagraphs(text).map((paragraph) => paragraphs.indexOf(paragraph)),
    })),
    paragraphs,
  };
}
