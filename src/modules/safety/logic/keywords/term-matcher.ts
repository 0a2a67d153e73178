import { UNMATCHABLE_WORD, type Word } from './normalization';
import { type Element, getFirstKeys, hashWord, type TermGroup } from './terms';

/** A set of match lengths: bit n stands for n words. */
type LengthMask = number;

const MAX_MATCH_LENGTH = 31;

const NO_MATCH: LengthMask = 0;
const ZERO_WORDS: LengthMask = 0b01;
const ONE_WORD: LengthMask = 0b10;

const NO_OFFSETS: number[] = [];

const OPCODES = { end: 0, word: 1, prefix: 2, gap: 3, group: 4, optional: 5, negation: 6 };
const HEADER_LENGTH = 2;

const matchersByGroup = new WeakMap<TermGroup, TermMatcher>();

/**
 * Matches the phrases of `groups`, which it compiles on first use.
 *
 * In `code`, a phrase is the index of its group, one instruction per element, and `end`. An
 * instruction is an opcode, the offset of the next instruction, and its operands. Contiguous
 * integers match several times as fast as `Element` objects, which cost a cache miss each.
 */
export class TermMatcher {
  private readonly code: number[] = [];
  private readonly prefixes: string[] = [];
  private readonly nestedMatchers: TermMatcher[] = [];
  private offsetsByKey: Map<number, number[]> | null = null;

  constructor(private readonly groups: TermGroup[]) {}

  /** Returns the index of each group that has a phrase anywhere in `words`. */
  findGroups(words: Word[]): number[] {
    const groupIndexes: number[] = [];
    // The last word is the "." for the end of the text, where no phrase begins.
    for (let start = 0; start < words.length - 1; start++) {
      for (const offset of this.getPhraseOffsets(words, start)) {
        if (this.matchPhrase(words, start, offset) === NO_MATCH) continue;
        const groupIndex = this.code[offset] ?? 0;
        if (!groupIndexes.includes(groupIndex)) groupIndexes.push(groupIndex);
      }
    }
    return groupIndexes;
  }

  /** Returns the length of every match that begins at `start`. */
  matchAt(words: Word[], start: number): LengthMask {
    let lengths = NO_MATCH;
    for (const offset of this.getPhraseOffsets(words, start)) {
      lengths |= this.matchPhrase(words, start, offset);
    }
    return lengths;
  }

  private getPhraseOffsets(words: Word[], start: number): number[] {
    this.offsetsByKey ??= this.compileGroups();
    return this.offsetsByKey.get(getWord(words, start).key) ?? NO_OFFSETS;
  }

  /** Carrying all lengths forward replaces backtracking, so the time is linear in the text. */
  private matchPhrase(words: Word[], start: number, phraseOffset: number): LengthMask {
    let lengths = ZERO_WORDS;
    let offset = phraseOffset + 1;
    while (lengths !== NO_MATCH && this.code[offset] !== OPCODES.end) {
      let nextLengths = NO_MATCH;
      for (let length = 0; lengths !== NO_MATCH; length++, lengths >>>= 1) {
        if (lengths & 1) nextLengths |= this.matchElement(words, start + length, offset) << length;
      }
      lengths = nextLengths;
      offset = this.code[offset + 1] ?? 0;
    }
    return lengths;
  }

  private matchElement(words: Word[], start: number, offset: number): LengthMask {
    const { code } = this;
    const word = getWord(words, start);
    const operandOffset = offset + HEADER_LENGTH;
    const operand = code[operandOffset] ?? 0;
    switch (code[offset]) {
      case OPCODES.word:
        for (let index = operandOffset; index !== code[offset + 1]; index++) {
          if (code[index] === word.hash) return ONE_WORD;
        }
        return NO_MATCH;
      case OPCODES.prefix:
        return word.text.startsWith(this.prefixes[operand] ?? '') ? ONE_WORD : NO_MATCH;
      case OPCODES.gap:
        return operand;
      case OPCODES.group:
        return this.nestedMatchers[operand]?.matchAt(words, start) ?? NO_MATCH;
      case OPCODES.optional:
        return ZERO_WORDS | this.matchElement(words, start, operandOffset);
      default:
        return this.matchElement(words, start, operandOffset) ? NO_MATCH : ZERO_WORDS;
    }
  }

  private compileGroups(): Map<number, number[]> {
    const offsetsByKey = new Map<number, number[]>();
    for (const [groupIndex, group] of this.groups.entries()) {
      for (const phrase of group.getPhrases()) {
        const offset = this.code.length;
        this.code.push(groupIndex);
        phrase.forEach((element) => this.compileElement(element));
        this.code.push(OPCODES.end);
        for (const key of getFirstKeys(phrase)) {
          const offsets = offsetsByKey.get(key);
          if (!offsets) offsetsByKey.set(key, [offset]);
          else if (offsets.at(-1) !== offset) offsets.push(offset);
        }
      }
    }
    return offsetsByKey;
  }

  private compileElement(element: Element): void {
    const { code } = this;
    const offset = code.length;
    code.push(OPCODES[element.kind], 0);
    switch (element.kind) {
      case 'word':
        code.push(...element.forms.map(hashWord));
        break;
      case 'prefix':
        code.push(this.prefixes.push(element.prefix) - 1);
        break;
      case 'gap':
        code.push((2 << element.maxLength) - 1);
        break;
      case 'group':
        code.push(this.nestedMatchers.push(getGroupMatcher(element.group)) - 1);
        break;
      default:
        this.compileElement(element.element);
    }
    code[offset + 1] = code.length;
  }
}

export function getGroupMatcher(group: TermGroup): TermMatcher {
  let matcher = matchersByGroup.get(group);
  if (!matcher) {
    matcher = new TermMatcher([group]);
    matchersByGroup.set(group, matcher);
  }
  return matcher;
}

function getWord(words: Word[], index: number): Word {
  return (index < words.length && words[index]) || UNMATCHABLE_WORD;
}

export function getMaxLength(lengths: LengthMask): number {
  return MAX_MATCH_LENGTH - Math.clz32(lengths);
}
