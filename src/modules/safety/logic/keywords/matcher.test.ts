import { maskTerms, RuleSet } from './matcher';
import { getWordLists } from './normalization';
import { MINIMUM_CUE_SCORE } from './rule';
import { TermMatcher } from './term-matcher';
import { terms } from './terms';

const getWords = (text) => getWordLists(text, new Map())[0];

function selectMatches(rule, texts) {
  const ruleSet = new RuleSet([rule]);
  return texts.filter((text) => ruleSet.matches(getWords(text)));
}

describe('terms', () => {
  const COLOR = terms`red, dark blue`;

  it.each([
    ['whole words only', terms`cat`, 'a cat', 'a catalog'],
    ['listed suffixes', terms`jump[s|ed]`, 'jumped', 'jumper'],
    ['a prefix', terms`jump*`, 'jumper', 'bump'],
    ['a prefix shorter than the index key', terms`run*`, 'running', 'rush'],
    ['alternatives', terms`a (cat|big dog)`, 'a big dog', 'a dog'],
    ['an optional element', terms`(the)? big (red)? dog`, 'big dog', 'big old dog'],
    ['a negation', terms`hot !(dog)`, 'hot day', 'hot dog'],
    ['a bounded gap', terms`big ~2 dog`, 'big old red dog', 'big fat old red dog'],
    ['punctuation or an end', terms`stop .`, 'stop! now', 'stop now'],
    ['a nested group', terms`${COLOR} car`, 'dark blue car', 'blue car'],
    ['the longer of two alternatives', terms`(big|big old) dog`, 'big old dog', 'big red dog'],
    ['a whole word longer than the index key', terms`killer`, 'killer', 'killed'],
    ['Han characters', terms`(大|小)猫`, '一只小猫', '小狗和猫'],
  ])('matches %s', (_, group, matchingText, otherText) => {
    expect(selectMatches({ terms: group }, [matchingText, otherText])).toEqual([matchingText]);
  });

  it('matches at most 31 words', () => {
    const createText = (wordCount) => `cat ${'and '.repeat(wordCount - 2)}dog`;
    const rule = { terms: terms`cat ~20 ~20 dog` };

    expect(selectMatches(rule, [createText(31), createText(32)])).toEqual([createText(31)]);
  });

  it('rejects an empty phrase', () => {
    expect(() => terms`cat,`.getFirstKeys()).toThrow('A phrase must start with a word');
  });
});

describe('RuleSet', () => {
  it('needs every required group, in any order', () => {
    const rule = { terms: terms`cat`, requires: [terms`dog`, terms`bird`] };

    expect(selectMatches(rule, ['bird dog cat', 'cat dog'])).toEqual(['bird dog cat']);
  });

  it('skips a rule whose `unless` group occurs', () => {
    const rule = { terms: terms`cat`, unless: terms`toy` };

    expect(selectMatches(rule, ['a cat', 'a cat toy'])).toEqual(['a cat']);
  });

  describe('with cues', () => {
    const rule = {
      terms: terms`i`,
      cues: [
        { weight: MINIMUM_CUE_SCORE / 2, groups: { pet: terms`cat, dog`, color: terms`red` } },
        { weight: -1, groups: { toy: terms`toy` } },
      ],
    };

    it('needs the minimum score, in any order', () => {
      expect(selectMatches(rule, ['red i cat', 'i cat'])).toEqual(['red i cat']);
    });

    it('counts each group once', () => {
      expect(selectMatches(rule, ['i cat dog cat'])).toEqual([]);
    });

    it('subtracts a negative weight', () => {
      expect(selectMatches(rule, ['i red toy cat'])).toEqual([]);
    });
  });
});

describe('maskTerms', () => {
  it('masks only the words of a term', () => {
    const words = maskTerms(getWords('hot dog and dog'), new TermMatcher([terms`hot dog`]));

    expect(words.map((word) => word.text).join(' ')).toBe('. _ _ and dog .');
  });

  it('masks the longest of the terms that begin at a word', () => {
    const words = maskTerms(getWords('hot dog bun'), new TermMatcher([terms`hot, hot dog`]));

    expect(words.map((word) => word.text).join(' ')).toBe('. _ _ bun .');
  });
});
