import type { TFunction } from 'i18next';

import { codesText } from './en/codes';

export type CodeList = keyof typeof codesText;

type CodeKey = {
  [List in CodeList]: `codes.${List}.${keyof (typeof codesText)[List] & string}`;
}[CodeList];

/** Returns `code` in words, or as it is when `list` does not have it. */
export function getCodeLabel(t: TFunction, list: CodeList, code: string): string {
  const key = code.replace('.', '_');
  return Object.hasOwn(codesText[list], key) ? t(`codes.${list}.${key}` as CodeKey) : code;
}
