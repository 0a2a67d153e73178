import abacus from '@iconify-icons/fluent-emoji-flat/abacus';
import heart from '@iconify-icons/fluent-emoji-flat/anatomical-heart';
import beaver from '@iconify-icons/fluent-emoji-flat/beaver';
import books from '@iconify-icons/fluent-emoji-flat/books';
import brain from '@iconify-icons/fluent-emoji-flat/brain';
import bullseye from '@iconify-icons/fluent-emoji-flat/bullseye';
import catFace from '@iconify-icons/fluent-emoji-flat/cat-face';
import chipmunk from '@iconify-icons/fluent-emoji-flat/chipmunk';
import compass from '@iconify-icons/fluent-emoji-flat/compass';
import tree from '@iconify-icons/fluent-emoji-flat/deciduous-tree';
import fire from '@iconify-icons/fluent-emoji-flat/fire';
import clover from '@iconify-icons/fluent-emoji-flat/four-leaf-clover';
import frog from '@iconify-icons/fluent-emoji-flat/frog';
import globe from '@iconify-icons/fluent-emoji-flat/globe-showing-americas';
import glowingStar from '@iconify-icons/fluent-emoji-flat/glowing-star';
import cap from '@iconify-icons/fluent-emoji-flat/graduation-cap';
import honeybee from '@iconify-icons/fluent-emoji-flat/honeybee';
import hourglass from '@iconify-icons/fluent-emoji-flat/hourglass-not-done';
import lightBulb from '@iconify-icons/fluent-emoji-flat/light-bulb';
import magicWand from '@iconify-icons/fluent-emoji-flat/magic-wand';
import magnifier from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import owl from '@iconify-icons/fluent-emoji-flat/owl';
import panda from '@iconify-icons/fluent-emoji-flat/panda';
import parrot from '@iconify-icons/fluent-emoji-flat/parrot';
import pencil from '@iconify-icons/fluent-emoji-flat/pencil';
import rainbow from '@iconify-icons/fluent-emoji-flat/rainbow';
import rocket from '@iconify-icons/fluent-emoji-flat/rocket';
import sauropod from '@iconify-icons/fluent-emoji-flat/sauropod';
import seedling from '@iconify-icons/fluent-emoji-flat/seedling';
import mountain from '@iconify-icons/fluent-emoji-flat/snow-capped-mountain';
import calendar from '@iconify-icons/fluent-emoji-flat/spiral-calendar';
import sun from '@iconify-icons/fluent-emoji-flat/sun';
import sunflower from '@iconify-icons/fluent-emoji-flat/sunflower';
import telescope from '@iconify-icons/fluent-emoji-flat/telescope';
import testTube from '@iconify-icons/fluent-emoji-flat/test-tube';
import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import turtle from '@iconify-icons/fluent-emoji-flat/turtle';

import type { Appearance } from '@/theme/appearances';

import type { MetricName } from './metrics';

interface BadgeDefinition extends Appearance {
  id: string;
  /** The badge is earned when `metric` reaches `target`. */
  metric: MetricName;
  target: number;
}

/** In display order. Every metric can grow on the free plan. */
// prettier-ignore
export const BADGES = [
  { id: 'curiousCat', metric: 'questions', target: 1, illustration: catFace, tint: 'orange' },
  { id: 'firstWord', metric: 'words', target: 1, illustration: seedling, tint: 'green' },
  { id: 'onARoll', metric: 'streak', target: 3, illustration: fire, tint: 'amber' },
  { id: 'numberNinja', metric: 'mode.math', target: 10, illustration: abacus, tint: 'blue' },
  { id: 'liftOff', metric: 'adventures', target: 1, illustration: rocket, tint: 'violet' },
  { id: 'wiseOwl', metric: 'questions', target: 100, illustration: owl, tint: 'amber' },
  { id: 'quizBee', metric: 'quizzes', target: 5, illustration: honeybee, tint: 'amber' },
  { id: 'bookworm', metric: 'mode.reading', target: 10, illustration: books, tint: 'pink' },
  { id: 'worldTalker', metric: 'distinctLanguages', target: 2, illustration: globe, tint: 'blue' },
  { id: 'dinoDigger', metric: 'adventures', target: 3, illustration: sauropod, tint: 'green' },
  { id: 'earlyBird', metric: 'qotds', target: 7, illustration: sun, tint: 'amber' },
  { id: 'monthlyMaster', metric: 'streak', target: 30, illustration: calendar, tint: 'blue' },
  { id: 'brightIdea', metric: 'qotds', target: 1, illustration: lightBulb, tint: 'amber' },
  { id: 'quizStarter', metric: 'quizzes', target: 1, illustration: pencil, tint: 'orange' },
  { id: 'superSleuth', metric: 'questions', target: 25, illustration: magnifier, tint: 'blue' },
  { id: 'wordCollector', metric: 'words', target: 10, illustration: chipmunk, tint: 'orange' },
  { id: 'bullseye', metric: 'perfectQuizzes', target: 1, illustration: bullseye, tint: 'pink' },
  { id: 'rainbowWeek', metric: 'streak', target: 7, illustration: rainbow, tint: 'blue' },
  { id: 'labLegend', metric: 'mode.science', target: 10, illustration: testTube, tint: 'green' },
  { id: 'timeTraveler', metric: 'mode.history', target: 10, illustration: hourglass, tint: 'amber' },
  { id: 'allRounder', metric: 'distinctTutors', target: 4, illustration: cap, tint: 'violet' },
  { id: 'animalFriend', metric: 'topic.animals', target: 10, illustration: panda, tint: 'green' },
  { id: 'stargazer', metric: 'topic.space', target: 10, illustration: telescope, tint: 'violet' },
  { id: 'natureScout', metric: 'topic.nature', target: 10, illustration: tree, tint: 'green' },
  { id: 'bodyExplorer', metric: 'topic.body', target: 10, illustration: heart, tint: 'pink' },
  { id: 'topicHopper', metric: 'distinctTopics', target: 8, illustration: frog, tint: 'green' },
  { id: 'busyBeaver', metric: 'tasks', target: 20, illustration: beaver, tint: 'orange' },
  { id: 'perfectDay', metric: 'perfectDays', target: 1, illustration: clover, tint: 'green' },
  { id: 'risingStar', metric: 'level', target: 5, illustration: glowingStar, tint: 'violet' },
  { id: 'wordWizard', metric: 'words', target: 50, illustration: magicWand, tint: 'violet' },
  { id: 'trailblazer', metric: 'adventures', target: 10, illustration: compass, tint: 'orange' },
  { id: 'sunChaser', metric: 'qotds', target: 30, illustration: sunflower, tint: 'blue' },
  { id: 'quizChampion', metric: 'perfectQuizzes', target: 10, illustration: trophy, tint: 'violet' },
  { id: 'steadyTurtle', metric: 'activeDays', target: 50, illustration: turtle, tint: 'blue' },
  { id: 'peakClimber', metric: 'level', target: 10, illustration: mountain, tint: 'blue' },
  { id: 'wordParrot', metric: 'words', target: 100, illustration: parrot, tint: 'amber' },
  { id: 'bigBrain', metric: 'questions', target: 500, illustration: brain, tint: 'violet' },
] as const satisfies readonly BadgeDefinition[];

export type Badge = (typeof BADGES)[number];
export type BadgeId = Badge['id'];

export function getBadge(badgeId: BadgeId): Badge {
  const badge = BADGES.find(({ id }) => id === badgeId);
  if (!badge) {
    throw new Error(`BADGES has no entry with id ${badgeId}`);
  }
  return badge;
}

/** Returns the badges that `rows` name, in display order. */
export function selectBadgeIds(rows: readonly { badgeId: string | null }[]): BadgeId[] {
  return BADGES.map(({ id }) => id).filter((id) => rows.some(({ badgeId }) => badgeId === id));
}
