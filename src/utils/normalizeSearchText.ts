const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes case, accents and surrounding white space, so that "cafe" matches "Café". */
export function normalizeSearchText(text: string): string {
  return text.trim().normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}
