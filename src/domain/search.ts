import { hashText } from './hash';
import { normalizeText } from './text';

// A signature is a Bloom filter of a text's substrings of 1 to 4 characters. A text that lacks one
// of a term's bits cannot contain the term, so a search skips it without reading it. FTS5 is no
// alternative: its trigram tokenizer finds no Chinese word of two characters.
// Changing these values or the hash requires computing every stored signature again.
const SIGNATURE_LENGTH = 448;
const BITS_PER_CHARACTER = 6;
const SUBSTRING_LENGTHS = [4, 3, 2, 1];
const BIT_COUNT = SIGNATURE_LENGTH * BITS_PER_CHARACTER;

/** "@". With any of the lower 6 bits set, a character is still one byte of UTF-8. */
const EMPTY_CHARACTER_CODE = 0x40;

export interface SignatureBit {
  /** Index of the character in the signature. */
  index: number;
  mask: number;
}

/** Returns the column values that make a question findable by `text`. */
export function createSearchColumns(text: string): { searchText: string; searchSignature: string } {
  const searchText = normalizeText(text);
  const characterCodes = new Uint8Array(SIGNATURE_LENGTH).fill(EMPTY_CHARACTER_CODE);
  for (const { index, mask } of getSignatureBits(searchText)) {
    characterCodes[index] = (characterCodes[index] ?? 0) | mask;
  }
  return { searchText, searchSignature: String.fromCharCode(...characterCodes) };
}

/** Returns two bits for each substring of the words of `normalizedText`, the longest first. */
export function getSignatureBits(normalizedText: string): SignatureBit[] {
  const bitIndexes = new Set<number>();
  const words = new Set(normalizedText.split(' '));
  for (const length of SUBSTRING_LENGTHS) {
    for (const word of words) {
      for (let start = 0; start + length <= word.length; start++) {
        const hash = hashText(word.slice(start, start + length));
        bitIndexes.add(hash % BIT_COUNT).add(Math.floor(hash / BIT_COUNT) % BIT_COUNT);
      }
    }
  }
  return Array.from(bitIndexes, (bitIndex) => ({
    index: Math.floor(bitIndex / BITS_PER_CHARACTER),
    mask: 1 << (bitIndex % BITS_PER_CHARACTER),
  }));
}
