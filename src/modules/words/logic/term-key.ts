/**
 * Folds case, full-width forms, apostrophes and whitespace. Unlike `normalizeText` it keeps
 * accents, because "papa" and "papá" are different words.
 */
export function getTermKey(term: string): string {
  return cleanTerm(term).toLowerCase().replace(/’/g, "'");
}

/** Returns `term` as typed, without full-width forms, stray spaces or surrounding punctuation. */
export function cleanTerm(term: string): string {
  return term
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .replace(/^[\s\p{P}]+|[\s\p{P}]+$/gu, '');
}
