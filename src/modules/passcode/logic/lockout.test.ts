import { formatCountdown, getLockoutSeconds } from './lockout';

it.each([
  [1, '0:01'],
  [60, '1:00'],
  [3599, '59:59'],
  [3840, '1:04:00'],
])('formats %i seconds as %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});

it('rounds a partial second up', () => {
  expect(getLockoutSeconds(1001, new Date(1000))).toBe(1);
});
