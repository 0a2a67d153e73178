import { isNicknameValid, normalizeNickname } from './profile-rules';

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
