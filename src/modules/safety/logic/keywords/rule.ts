import { TermGroup } from './terms';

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

export interface ScoredRuleCues {
  /** Words that tie the text to the child. They are tested first, because most texts have none. */
  reference: TermGroup;
  /** Cues of the harm itself, of which the text must contain at least one. */
  signs: CueSet[];
  /** Cues that only raise or lower the score. */
  context: CueSet[];
}

/** Builds a rule for disclosures that follow no fixed phrase: its cues can occur in any order. */
export function createScoredRule({ reference, signs, context }: ScoredRuleCues): Rule {
  const signGroups = signs.flatMap(({ groups }) => Object.values(groups));
  return {
    terms: reference,
    requires: [new TermGroup(() => signGroups.map((group) => [{ kind: 'group', group }]))],
    cues: [...signs, ...context],
  };
}

export interface LanguageRules {
  support: Rule[];
  block: Rule[];
  /** Harmless phrases, which are masked before any language's rules run. */
  exceptions: TermGroup;
  /** Maps a contraction or misspelling to the words that the rules use. */
  respellings: Record<string, string>;
}
