import type { TermGroup } from './terms';

export const MINIMUM_CUE_SCORE = 6;

/** Term groups of equal `weight`. Each group that a text contains adds `weight` to its score once. */
export interface CueSet {
  weight: number;
  groups: Record<string, TermGroup>;
}

/**
 * Matches a text that contains `terms` and every group of `requires`, but nothing of `unless`. With
 * `cues`, the text must also score at least `MINIMUM_CUE_SCORE`.
 */
export interface Rule {
  terms: TermGroup;
  requires?: TermGroup[];
  unless?: TermGroup;
  cues?: CueSet[];
}

export interface LanguageRules {
  support: Rule[];
  block: Rule[];
  /** Harmless phrases, which are masked before any language's rules run. */
  exceptions: TermGroup;
  /** Maps a contraction or misspelling to the words that the rules use. */
  respellings: Record<string, string>;
}
