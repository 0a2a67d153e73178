import { getDailyMessageLimit, getThreadLimit, isThemeAvailable, THEME_IDS } from './plan-limits';

it('allows 10 messages until welcomeEndsAt and 5 from then on', () => {
  const welcomeEndsAt = new Date(1000);

  expect(getDailyMessageLimit(welcomeEndsAt, new Date(999))).toBe(10);
  expect(getDailyMessageLimit(welcomeEndsAt, new Date(1000))).toBe(5);
});

it.each([
  [false, 3],
  [true, 15],
])('with isPremium %s allows %i threads', (isPremium, expected) => {
  expect(getThreadLimit(isPremium)).toBe(expected);
});

it.each([
  [false, 2],
  [true, 8],
])('with isPremium %s allows %i themes', (isPremium, expected) => {
  expect(THEME_IDS.filter((id) => isThemeAvailable(id, isPremium))).toHaveLength(expected);
});
