/** Folds case and accents and drops dots and apostrophes, so that `S.r.l.` equals `srl`. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f.'’‘`´]/g, '')
    .toLowerCase();
}
