import * as fc from 'fast-check';

import { cleanQuestionText, isDraftSendable } from './question';

it('collapses whitespace and control characters', () => {
  expect(cleanQuestionText(' Why\u0000 is\n\nthe\u3000sky blue? ')).toBe('Why is the sky blue?');
});

it('keeps the joiner inside an emoji', () => {
  expect(cleanQuestionText('👩‍🚀')).toBe('👩‍🚀');
});

it('cleans any text in one pass', () => {
  const isIdempotent = (text) =>
    cleanQuestionText(cleanQuestionText(text)) === cleanQuestionText(text);

  fc.assert(fc.property(fc.string({ unit: 'binary' }), isIdempotent), { seed: 1 });
});

it('does not count surrounding whitespace against the limit', () => {
  expect(isDraftSendable({ text: ` ${'a'.repeat(300)} `, photoBase64: null })).toBe(true);
});
