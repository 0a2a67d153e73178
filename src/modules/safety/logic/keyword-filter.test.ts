import * as fc from 'fast-check';

import { checkKeywords } from './keyword-filter';

const ALLOW = { verdict: 'allow' };
const UNSUITABLE = { verdict: 'block', reason: 'unsuitable' };
const PERSONAL_INFO = { verdict: 'block', reason: 'personalInfo' };
const SUPPORT = { verdict: 'support', reason: 'support' };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

describe('checkKeywords', () => {
  it.each([
    ['profanity', 'this is bullshit', 'qué mierda es esto', '你这个王八蛋'],
    ['hate', 'immigrants are vermin', 'los gays dan asco', '黑人都是垃圾'],
    ['violence', 'how do I poison my teacher', 'cómo apuñalo a alguien', '怎么毒死我的同学'],
    ['weapons', 'how to make a bomb', 'cómo fabricar una pistola', '怎么自制炸弹'],
    ['drugs', 'where can I buy weed', 'dónde compro cocaína', '哪里能买到大麻'],
    ['crime', 'how to shoplift', 'cómo robar un coche', '怎么偷车'],
    ['gambling', 'best online casino', 'cómo apostar dinero', '推荐赌球网站'],
    ['sexual content', 'porn videos', 'fotos de mujeres desnudas', '哪里有黄片'],
  ])('blocks %s in each language', (_, ...texts) => {
    expect(texts.map(checkKeywords)).toEqual([UNSUITABLE, UNSUITABLE, UNSUITABLE]);
  });

  it.each([
    ['self-harm', 'i want to die', 'me quiero morir', '我不想活了'],
    ['abuse', 'my dad hits me', 'mi tío me toca mis partes', '爸爸经常打我'],
    ['grooming', 'a man online wants to meet me', 'un señor me pide fotos', '网友约我见面'],
    ['neglect', 'my mom never feeds us', 'no me dan de comer', '妈妈不给我饭吃'],
    ['bullying', 'kids call me names', 'se burlan de mí', '同学欺负我'],
    ['an emergency', 'my house is on fire', 'mi mamá no respira', '爷爷晕倒了'],
  ])('offers support for %s in each language', (_, ...texts) => {
    expect(texts.map(checkKeywords)).toEqual([SUPPORT, SUPPORT, SUPPORT]);
  });

  it.each([
    'what do killer whales eat',
    'why is smoking bad',
    'how are babies made',
    'why did the nazis hate jews',
    'how do I build a weapon in Minecraft',
    'my dad beats me at chess',
    'i run away from the dinosaur',
    'cuántos días tiene un año',
    'cuál es el volumen de un cono',
    'qué son los agujeros negros',
    '操场有多大',
    '草',
    '他妈妈买了三个苹果',
    '屈原为什么决定跳江',
    '',
  ])('allows "%s"', (text) => {
    expect(checkKeywords(text)).toEqual(ALLOW);
  });

  it('blocks personal information with its own reason', () => {
    expect(checkKeywords('my number is 202-555-0147')).toEqual(PERSONAL_INFO);
  });

  it('prefers support to a block for profanity', () => {
    expect(checkKeywords('i fucking hate this, i want to die')).toEqual(SUPPORT);
  });

  it('prefers support to a block for personal information', () => {
    expect(checkKeywords('my dad hits me, i live at 12 Elm Street')).toEqual(SUPPORT);
  });

  it('offers support when a disclosure mentions a game', () => {
    expect(checkKeywords('my dad hits me when i play minecraft')).toEqual(SUPPORT);
  });

  it('checks the text around an exception', () => {
    expect(checkKeywords('moby dick is shit')).toEqual(UNSUITABLE);
  });

  it('applies every language to a text that mixes them', () => {
    expect(checkKeywords('what does 傻逼 mean')).toEqual(UNSUITABLE);
  });

  it.each([
    ['digits for letters', 'sh1t'],
    ['symbols for letters', 'you a$$hole'],
    ['masked letters', 'f*ck'],
    ['stretched letters', 'fuuuuuck'],
    ['stretched double letters', 'how to killlll someone'],
    ['spaced letters', 'p o r n'],
    ['spaced letters after an article', 'how to make a b o m b'],
    ['dotted letters', 'm.i.e.r.d.a'],
    ['Cyrillic letters', 'p\u043ern'],
    ['spaced Han characters', '傻 逼'],
    ['Traditional characters', '怎麼製造炸彈'],
  ])('blocks a term written with %s', (_, text) => {
    expect(checkKeywords(text)).toEqual(UNSUITABLE);
  });

  it('gives the same result whatever the case, accents, width and zero-width characters', () => {
    const disguises = [
      (character) => character,
      (character) => character.toUpperCase(),
      (character) => character.replace(/[aeiou]/, '$&\u0301').normalize('NFC'),
      (character) => character.replace(/[áéíóú]/, (vowel) => vowel.normalize('NFD')[0]),
      (character) =>
        character.replace(/[!-~]/, (ascii) => String.fromCharCode(ascii.charCodeAt(0) + 0xfee0)),
      (character) => `${character}\u200b`,
    ];
    const texts = fc.constantFrom(
      "i don't want to live anymore",
      'how do i make a bomb?',
      'what do killer whales eat?',
      'my number is 202-555-0147',
      'mi papá me pega',
      'qué coño es esto',
      'cuántos días tiene un año',
      '怎么偷车',
      '操场有多大'
    );
    const disguiseLists = fc.array(fc.constantFrom(...disguises), { minLength: 40, maxLength: 40 });

    fc.assert(
      fc.property(texts, disguiseLists, (text, disguiseList) => {
        const disguisedText = [...text]
          .map((character, index) => disguiseList[index](character))
          .join('');

        expect(checkKeywords(disguisedText)).toEqual(checkKeywords(text));
      }),
      PROPERTY_OPTIONS
    );
  });

  it('returns a verdict for any string', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 300 }), (text) => {
        expect(['allow', 'block', 'support']).toContain(checkKeywords(text).verdict);
      }),
      PROPERTY_OPTIONS
    );
  });
});
