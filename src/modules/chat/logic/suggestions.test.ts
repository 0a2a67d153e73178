import { AGE_BRACKETS, TUTOR_MODES } from '@/domain/enums';

import { getStarters } from './suggestions';

describe.each(['ask', ...TUTOR_MODES])('the starters of mode %s', (mode) => {
  it.each(AGE_BRACKETS)('each have their own illustration for ages %s', (ageBracket) => {
    const starters = getStarters(mode, ageBracket, 'en');

    const illustrations = starters.flatMap(({ illustration }) => illustration ?? []);

    expect(new Set(illustrations).size).toBe(starters.length);
  });
});
