/** The format of licenses.json. Licences repeat each other, so each paragraph is stored once. */
export interface LicenseList {
  packages: { name: string; license: string; paragraphIndexes: number[] }[];
  paragraphs: string[];
}

export interface PackageLicense {
  name: string;
  /** An SPDX expression. */
  license: string;
  /** Empty when the package includes no licence file. */
  paragraphs: string[];
}

export function listPackageLicenses(): PackageLicense[] {
  // A static import would evaluate the list at every launch.
  const { packages, paragraphs } = require('./licenses.json') as LicenseList;
  return packages.map(({ name, license, paragraphIndexes }) => ({
    name,
    license,
    paragraphs: paragraphIndexes.flatMap((index) => paragraphs[index] ?? []),
  }));
}
