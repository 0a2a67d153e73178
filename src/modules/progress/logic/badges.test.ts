import { resources } from '@/i18n/resources';

import { BADGES } from './badges';

const countDistinct = (values) => new Set(values).size;

it('defines 37 badges, each with its own illustration', () => {
  expect(BADGES).toHaveLength(37);
  expect(countDistinct(BADGES.map(({ illustration }) => illustration.body))).toBe(37);
});

it('gives each badge its own goal', () => {
  expect(countDistinct(BADGES.map(({ metric, target }) => `${metric} ${target}`))).toBe(37);
});

describe.each(['en', 'es', 'zh'])('in %s', (language) => {
  const { badges, levels } = resources[language].translation.progress;

  it('has 37 distinct badge names', () => {
    expect(countDistinct(BADGES.map(({ id }) => badges[id].name))).toBe(37);
  });

  it('has 25 distinct level names', () => {
    expect(countDistinct(Object.values(levels))).toBe(25);
  });

  it("states each badge's target in its goal", () => {
    const misstatedBadges = BADGES.filter(
      ({ id, target }) => target > 1 && badges[id].goal.match(/\d+/)?.[0] !== String(target)
    );

    expect(misstatedBadges.map(({ id }) => id)).toEqual([]);
  });
});
