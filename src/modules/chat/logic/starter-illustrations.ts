import airplane from '@iconify-icons/fluent-emoji-flat/airplane';
import anatomicalHeart from '@iconify-icons/fluent-emoji-flat/anatomical-heart';
import balanceScale from '@iconify-icons/fluent-emoji-flat/balance-scale';
import barChart from '@iconify-icons/fluent-emoji-flat/bar-chart';
import battery from '@iconify-icons/fluent-emoji-flat/battery';
import butterfly from '@iconify-icons/fluent-emoji-flat/butterfly';
import camel from '@iconify-icons/fluent-emoji-flat/camel';
import candle from '@iconify-icons/fluent-emoji-flat/candle';
import castle from '@iconify-icons/fluent-emoji-flat/castle';
import cherries from '@iconify-icons/fluent-emoji-flat/cherries';
import classicalBuilding from '@iconify-icons/fluent-emoji-flat/classical-building';
import cloudWithRain from '@iconify-icons/fluent-emoji-flat/cloud-with-rain';
import crescentMoon from '@iconify-icons/fluent-emoji-flat/crescent-moon';
import divide from '@iconify-icons/fluent-emoji-flat/divide';
import fearfulFace from '@iconify-icons/fluent-emoji-flat/fearful-face';
import fox from '@iconify-icons/fluent-emoji-flat/fox';
import globeWithMeridians from '@iconify-icons/fluent-emoji-flat/globe-with-meridians';
import horse from '@iconify-icons/fluent-emoji-flat/horse';
import ice from '@iconify-icons/fluent-emoji-flat/ice';
import lightBulb from '@iconify-icons/fluent-emoji-flat/light-bulb';
import lizard from '@iconify-icons/fluent-emoji-flat/lizard';
import locomotive from '@iconify-icons/fluent-emoji-flat/locomotive';
import magnet from '@iconify-icons/fluent-emoji-flat/magnet';
import magnifyingGlassTiltedLeft from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import microbe from '@iconify-icons/fluent-emoji-flat/microbe';
import milkyWay from '@iconify-icons/fluent-emoji-flat/milky-way';
import minus from '@iconify-icons/fluent-emoji-flat/minus';
import multiply from '@iconify-icons/fluent-emoji-flat/multiply';
import musicalNotes from '@iconify-icons/fluent-emoji-flat/musical-notes';
import newspaper from '@iconify-icons/fluent-emoji-flat/newspaper';
import openBook from '@iconify-icons/fluent-emoji-flat/open-book';
import penguin from '@iconify-icons/fluent-emoji-flat/penguin';
import performingArts from '@iconify-icons/fluent-emoji-flat/performing-arts';
import pie from '@iconify-icons/fluent-emoji-flat/pie';
import pizza from '@iconify-icons/fluent-emoji-flat/pizza';
import plus from '@iconify-icons/fluent-emoji-flat/plus';
import pottedPlant from '@iconify-icons/fluent-emoji-flat/potted-plant';
import rainbow from '@iconify-icons/fluent-emoji-flat/rainbow';
import redApple from '@iconify-icons/fluent-emoji-flat/red-apple';
import redPaperLantern from '@iconify-icons/fluent-emoji-flat/red-paper-lantern';
import sailboat from '@iconify-icons/fluent-emoji-flat/sailboat';
import scroll from '@iconify-icons/fluent-emoji-flat/scroll';
import seedling from '@iconify-icons/fluent-emoji-flat/seedling';
import sleepingFace from '@iconify-icons/fluent-emoji-flat/sleeping-face';
import sunBehindCloud from '@iconify-icons/fluent-emoji-flat/sun-behind-cloud';
import tRex from '@iconify-icons/fluent-emoji-flat/t-rex';
import testTube from '@iconify-icons/fluent-emoji-flat/test-tube';
import triangularRuler from '@iconify-icons/fluent-emoji-flat/triangular-ruler';
import upDownArrow from '@iconify-icons/fluent-emoji-flat/up-down-arrow';
import violin from '@iconify-icons/fluent-emoji-flat/violin';
import volcano from '@iconify-icons/fluent-emoji-flat/volcano';

import type { IllustrationSource } from '@/theme/appearances';

/** By the `illustration` of a starter. A child who cannot read tells the starters apart by it. */
export const STARTER_ILLUSTRATIONS: Partial<Record<string, IllustrationSource>> = {
  airplane,
  anatomicalHeart,
  balanceScale,
  barChart,
  battery,
  butterfly,
  camel,
  candle,
  castle,
  cherries,
  classicalBuilding,
  cloudWithRain,
  crescentMoon,
  divide,
  fearfulFace,
  fox,
  globeWithMeridians,
  horse,
  ice,
  lightBulb,
  lizard,
  locomotive,
  magnet,
  magnifyingGlassTiltedLeft,
  microbe,
  milkyWay,
  minus,
  multiply,
  musicalNotes,
  newspaper,
  openBook,
  penguin,
  performingArts,
  pie,
  pizza,
  plus,
  pottedPlant,
  rainbow,
  redApple,
  redPaperLantern,
  sailboat,
  scroll,
  seedling,
  sleepingFace,
  sunBehindCloud,
  tRex,
  testTube,
  triangularRuler,
  upDownArrow,
  violin,
  volcano,
};
