import { BLOCK_RULES, EXCEPTIONS, RESPELLINGS, SUPPORT_RULES } from '.';
import { foldCharacters, getWordLists } from '../normalization';

function collectElements() {
  const ruleGroups = [...SUPPORT_RULES, ...BLOCK_RULES].flatMap((rule) => [
    rule.terms,
    ...(rule.requires ?? []),
    ...(rule.cues ?? []).flatMap((cueSet) => Object.values(cueSet.groups)),
    ...(rule.unless ? [rule.unless] : []),
  ]);
  const groups = new Set([...ruleGroups, ...EXCEPTIONS]);
  const elements = [];
  for (const group of groups) {
    for (const element of new Set([...group.getIndex().values()].flat(2))) {
      const innerElement = element.element ?? element;
      elements.push(innerElement);
      if (innerElement.group) groups.add(innerElement.group);
    }
  }
  return elements;
}

function isNormalized(word) {
  const wordLists = getWordLists(foldCharacters(word), RESPELLINGS);
  return wordLists.some((words) => words.length === 3 && words[1].text === word);
}

describe('keyword rules', () => {
  it('use only words that normalized text can contain', () => {
    const words = new Set(collectElements().flatMap((element) => element.forms ?? []));
    words.delete('.');

    expect([...words].filter((word) => !isNormalized(word))).toEqual([]);
  });

  it('use only prefixes of at least 3 letters', () => {
    expect(collectElements().filter((element) => element.prefix?.length < 3)).toEqual([]);
  });
});
