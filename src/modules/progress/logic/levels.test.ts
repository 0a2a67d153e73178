import { getLevel, getLevelProgress, getLevelThreshold } from './levels';

it.each([
  [1, 0],
  [2, 50],
  [5, 500],
  [25, 15_000],
])('starts level %i at %i XP', (level, expected) => {
  expect(getLevelThreshold(level)).toBe(expected);
});

it.each([
  [0, 1],
  [49, 1],
  [50, 2],
  [14_999, 24],
  [1_000_000, 25],
])('puts %i XP at level %i', (xp, expected) => {
  expect(getLevel(xp)).toBe(expected);
});

it('measures progress from the start of the current level', () => {
  expect(getLevelProgress(400)).toEqual({ level: 4, nextThreshold: 500, fraction: 0.5 });
});

it('has no next threshold at level 25', () => {
  expect(getLevelProgress(20_000)).toEqual({ level: 25, nextThreshold: null, fraction: 1 });
});
