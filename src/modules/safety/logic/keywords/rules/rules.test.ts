import { BLOCK_RULES, EXCEPTIONS, RESPELLINGS, SUPPORT_RULES } from '.';
import { foldCharacters, getWordLists } from '../normalization';
import { hashWord } from '../terms';

const RULE_GROUPS = [...SUPPORT_RULES, ...BLOCK_RULES].flatMap((rule) => [
  rule.terms,
  ...(rule.requires ?? []),
  ...(rule.cues ?? []).flatMap((cueSet) => Object.values(cueSet.groups)),
  ...(rule.unless ? [rule.unless] : []),
]);

function collectElements() {
  const groups = new Set([...RULE_GROUPS, ...EXCEPTIONS]);
  const elements = [];
  for (const group of groups) {
    for (const element of group.getPhrases().flat()) {
      const innerElement = element.element ?? element;
      elements.push(innerElement);
      if (innerElement.group) groups.add(innerElement.group);
    }
  }
  return elements;
}

function collectWords() {
  return [...new Set(collectElements().flatMap((element) => element.forms ?? []))];
}

function isNormalized(word) {
  const wordLists = getWordLists(foldCharacters(word), RESPELLINGS);
  return wordLists.some((words) => words.length === 3 && words[1].text === word);
}

describe('keyword rules', () => {
  it('use only words that normalized text can contain', () => {
    expect(collectWords().filter((word) => word !== '.' && !isNormalized(word))).toEqual([]);
  });

  it('use only prefixes of at least 3 letters', () => {
    expect(collectElements().filter((element) => element.prefix?.length < 3)).toEqual([]);
  });

  it('use no two words with the same hash', () => {
    const words = collectWords();

    expect(new Set(words.map(hashWord)).size).toBe(words.length);
  });
});
