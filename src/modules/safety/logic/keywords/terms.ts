import { hashText } from '@/domain/hash';

const KEY_LENGTH = 4;
const DEFAULT_GAP_LENGTH = 3;
const NEXT_LETTERS = ['', ...'abcdefghijklmnopqrstuvwxyz'];
const TOKEN = /[a-z0-9]+(?:\*|\[[a-z|]+\])?|~\d*|!\(|\)\??|\S/g;

export type Element =
  | { kind: 'word'; forms: string[] }
  | { kind: 'prefix'; prefix: string }
  | { kind: 'gap'; maxLength: number }
  | { kind: 'group'; group: TermGroup }
  | { kind: 'optional' | 'negation'; element: Element };

export type Phrase = Element[];

type Token = string | TermGroup;

/** Alternative phrases, parsed on first use so that importing the rules costs little. */
export class TermGroup {
  private phrases?: Phrase[];
  private firstKeys?: number[];

  constructor(private readonly parsePhrases: () => Phrase[]) {}

  /** A phrase that is only another group is replaced by that group's phrases. */
  getPhrases(): Phrase[] {
    this.phrases ??= this.parsePhrases().flatMap((phrase) =>
      phrase.length === 1 && phrase[0]?.kind === 'group' ? phrase[0].group.getPhrases() : [phrase]
    );
    return this.phrases;
  }

  getFirstKeys(): number[] {
    this.firstKeys ??= [...new Set(this.getPhrases().flatMap(getFirstKeys))];
    return this.firstKeys;
  }
}

/**
 * Declares a comma-separated list of phrases in normalized form: lower case, with no accents or
 * apostrophes. Each Han character is one word.
 *
 * - `kill[s|ed]`: the word, with or without one of the suffixes
 * - `fuck*`: any word with this prefix, which has at least 3 letters
 * - `(a|b c)`: one of the alternatives; `(a|b c)?`: one or none
 * - `!(a|b c)`: none of the alternatives follows
 * - `~`: up to 3 words; `~8`: up to 8
 * - `.`: punctuation, or the start or end of the text
 * - `${GROUP}`: any phrase of another group
 */
export function terms(sources: TemplateStringsArray, ...groups: TermGroup[]): TermGroup {
  return new TermGroup(() => {
    const tokens = sources.flatMap((source, index): Token[] => [
      ...(source.match(TOKEN) ?? []),
      ...groups.slice(index, index + 1),
    ]);
    return parseAlternatives(tokens.values()).phrases;
  });
}

/** Returns the index key that `word` shares with every prefix element that matches it. */
export function getKey(word: string): number {
  let key = 0;
  for (let index = 0; index < Math.min(word.length, KEY_LENGTH); index++) {
    key = key * 128 + word.charCodeAt(index);
  }
  return key;
}

/** Returns 30 bits of the hash of `word`, which engines store without allocation. */
export function hashWord(word: string): number {
  return hashText(word) & 0x3fffffff;
}

/** Consumes `tokens` up to the closing parenthesis or the end. */
function parseAlternatives(tokens: Iterator<Token>): { phrases: Phrase[]; isOptional: boolean } {
  let phrase: Phrase = [];
  const phrases = [phrase];
  for (let next = tokens.next(); !next.done; next = tokens.next()) {
    const token = next.value;
    if (token === ')' || token === ')?') return { phrases, isOptional: token === ')?' };
    if (token === ',' || token === '|') {
      phrase = [];
      phrases.push(phrase);
    } else {
      phrase.push(parseElement(token, tokens));
    }
  }
  return { phrases, isOptional: false };
}

function parseElement(token: Token, tokens: Iterator<Token>): Element {
  if (token instanceof TermGroup) return { kind: 'group', group: token };
  if (token === '(' || token === '!(') {
    const { phrases, isOptional } = parseAlternatives(tokens);
    const element = createChoice(phrases);
    if (token === '!(') return { kind: 'negation', element };
    return isOptional ? { kind: 'optional', element } : element;
  }
  if (token.startsWith('~')) {
    return { kind: 'gap', maxLength: Number(token.slice(1)) || DEFAULT_GAP_LENGTH };
  }
  if (token.endsWith('*')) return { kind: 'prefix', prefix: token.slice(0, -1) };
  if (!token.endsWith(']')) return { kind: 'word', forms: [token] };
  const [stem = '', ...suffixes] = token.slice(0, -1).split(/[[|]/);
  return { kind: 'word', forms: [stem, ...suffixes.map((suffix) => stem + suffix)] };
}

/** Alternatives of one word each become one word element, which needs no index of its own. */
function createChoice(phrases: Phrase[]): Element {
  const forms: string[] = [];
  for (const phrase of phrases) {
    const element = phrase.length === 1 ? phrase[0] : undefined;
    if (element?.kind !== 'word') return { kind: 'group', group: new TermGroup(() => phrases) };
    forms.push(...element.forms);
  }
  return { kind: 'word', forms };
}

/** Returns the key of each word that can start `phrase`. */
export function getFirstKeys(phrase: Phrase): number[] {
  const element = phrase[0];
  switch (element?.kind) {
    case 'word':
      return element.forms.map(getKey);
    case 'prefix':
      return (element.prefix.length < KEY_LENGTH ? NEXT_LETTERS : ['']).map((letter) =>
        getKey(element.prefix + letter)
      );
    case 'group':
      return element.group.getFirstKeys();
    case 'optional':
      return [...getFirstKeys([element.element]), ...getFirstKeys(phrase.slice(1))];
    default:
      throw new SyntaxError(`A phrase must start with a word; found ${element?.kind ?? 'nothing'}`);
  }
}
