/** Folds case, accents and punctuation, so that "St. Barthélemy" and "st barthelemy" compare equal. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f.'’]/g, '')
    .toLowerCase()
    .replaceAll('&', ' and ')
    .replace(/[\s,()\-–]+/g, ' ')
    .trim();
}
