import { normalizeText } from '@/domain/text';

// Each term is one SQL condition, and SQLite bounds the depth of an expression.
const MAX_TERM_COUNT = 16;

// Keyboards and the model disagree on straight and curly quotes, so both only separate terms.
const TERM_SEPARATOR = /[\s'‘’"“”,¿?¡!。、]+/;

/** Returns the normalised terms that must all occur in a question or its answer. */
export function parseSearchTerms(input: string): string[] {
  const terms = normalizeText(input).split(TERM_SEPARATOR).filter(Boolean);
  return [...new Set(terms)].slice(0, MAX_TERM_COUNT);
}
