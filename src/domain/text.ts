/** Folds case, accents, full-width forms and whitespace, for matching text as people type it. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Counts code points, as the server does. `text.length` counts an emoji as two. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
