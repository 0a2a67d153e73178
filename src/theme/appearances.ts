import abacus from '@iconify-icons/fluent-emoji-flat/abacus';
import anatomicalHeart from '@iconify-icons/fluent-emoji-flat/anatomical-heart';
import artistPalette from '@iconify-icons/fluent-emoji-flat/artist-palette';
import books from '@iconify-icons/fluent-emoji-flat/books';
import classicalBuilding from '@iconify-icons/fluent-emoji-flat/classical-building';
import fox from '@iconify-icons/fluent-emoji-flat/fox';
import globe from '@iconify-icons/fluent-emoji-flat/globe-showing-americas';
import hatchingChick from '@iconify-icons/fluent-emoji-flat/hatching-chick';
import lightBulb from '@iconify-icons/fluent-emoji-flat/light-bulb';
import microscope from '@iconify-icons/fluent-emoji-flat/microscope';
import owl from '@iconify-icons/fluent-emoji-flat/owl';
import pawPrints from '@iconify-icons/fluent-emoji-flat/paw-prints';
import ringedPlanet from '@iconify-icons/fluent-emoji-flat/ringed-planet';
import robot from '@iconify-icons/fluent-emoji-flat/robot';
import rocket from '@iconify-icons/fluent-emoji-flat/rocket';
import seedling from '@iconify-icons/fluent-emoji-flat/seedling';
import smilingFace from '@iconify-icons/fluent-emoji-flat/smiling-face-with-smiling-eyes';
import soccerBall from '@iconify-icons/fluent-emoji-flat/soccer-ball';
import sparkles from '@iconify-icons/fluent-emoji-flat/sparkles';

import type { AgeBracket, Mode, TopicTag } from '@/domain/enums';

import type { TintName } from './tokens';

/** A Fluent Emoji drawing: the default export of `@iconify-icons/fluent-emoji-flat/<name>`. */
export type IllustrationSource = typeof rocket;

export interface Appearance {
  illustration: IllustrationSource;
  tint: TintName;
}

export const modeAppearances: Record<Mode, Appearance> = {
  ask: { illustration: lightBulb, tint: 'orange' },
  math: { illustration: abacus, tint: 'blue' },
  reading: { illustration: books, tint: 'pink' },
  science: { illustration: microscope, tint: 'green' },
  history: { illustration: classicalBuilding, tint: 'amber' },
  adventure: { illustration: rocket, tint: 'violet' },
};

export const topicAppearances: Record<TopicTag, Appearance> = {
  animals: { illustration: pawPrints, tint: 'green' },
  space: { illustration: ringedPlanet, tint: 'violet' },
  nature: { illustration: seedling, tint: 'green' },
  body: { illustration: anatomicalHeart, tint: 'pink' },
  science: modeAppearances.science,
  math: modeAppearances.math,
  language: modeAppearances.reading,
  history: modeAppearances.history,
  geography: { illustration: globe, tint: 'blue' },
  technology: { illustration: robot, tint: 'violet' },
  arts: { illustration: artistPalette, tint: 'orange' },
  sports: { illustration: soccerBall, tint: 'orange' },
  feelings: { illustration: smilingFace, tint: 'pink' },
  other: { illustration: sparkles, tint: 'amber' },
};

export const ageIllustrations: Record<AgeBracket, IllustrationSource> = {
  '5-7': hatchingChick,
  '8-10': fox,
  '11-13': owl,
};
