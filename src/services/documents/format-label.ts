import type { TFunction } from 'i18next';

import type { DocumentSummary } from './document.types';

/** Names the kind of file in the user's words: "Signed file", "PEC delivery receipt". */
export function getFormatLabel(
  { format, pecType }: Pick<DocumentSummary, 'format' | 'pecType'>,
  t: TFunction,
): string {
  return t(pecType ? `documentDetail.pecTypes.${pecType}` : `documentDetail.formats.${format}`);
}
