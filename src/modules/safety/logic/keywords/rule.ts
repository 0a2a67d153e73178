import type { TermGroup } from './terms';

/** Matches a text that contains `terms` and every group of `requires`, but nothing of `unless`. */
export interface Rule {
  terms: TermGroup;
  requires?: TermGroup[];
  unless?: TermGroup;
}

export interface LanguageRules {
  support: Rule[];
  block: Rule[];
  /** Harmless phrases, which are masked before any language's rules run. */
  exceptions: TermGroup;
  /** Maps a contraction or misspelling to the words that the rules use. */
  respellings: Record<string, string>;
}
