import { createSetupDraft, isNicknameValid, normalizeNickname } from './setup-draft';

it.each([
  [0, [0, 4, 8]],
  [0.999, [3, 7, 11]],
])('with the random number %s asks for the words at %j', (randomNumber, expected) => {
  const { confirmations } = createSetupDraft(() => randomNumber);

  expect(confirmations.map(({ index }) => index)).toEqual(expected);
});

it.each([
  ['', true],
  [` ${'a'.repeat(20)} `, true],
  ['🦎'.repeat(20), true],
  ['e\u0301'.repeat(20), true],
  ['a'.repeat(21), false],
])('validates the nickname %j', (nickname, expected) => {
  expect(isNicknameValid(nickname)).toBe(expected);
});

it('collapses the whitespace of a nickname', () => {
  expect(normalizeNickname(' Ana\u3000 María\n')).toBe('Ana María');
});
