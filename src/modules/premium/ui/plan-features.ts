import artistPalette from '@iconify-icons/fluent-emoji-flat/artist-palette';
import brain from '@iconify-icons/fluent-emoji-flat/brain';
import camera from '@iconify-icons/fluent-emoji-flat/camera';
import cardIndexDividers from '@iconify-icons/fluent-emoji-flat/card-index-dividers';
import framedPicture from '@iconify-icons/fluent-emoji-flat/framed-picture';
import lightBulb from '@iconify-icons/fluent-emoji-flat/light-bulb';
import shield from '@iconify-icons/fluent-emoji-flat/shield';
import type { TFunction } from 'i18next';

import {
  FREE_DAILY_MESSAGE_LIMIT,
  FREE_THEME_IDS,
  getThreadLimit,
  THEME_IDS,
} from '../logic/plan-limits';

export type FeatureValue = number | 'unlimited' | 'included' | 'notIncluded';

export const PLAN_FEATURES = [
  { id: 'messages', illustration: lightBulb, free: FREE_DAILY_MESSAGE_LIMIT, premium: 'unlimited' },
  {
    id: 'threads',
    illustration: cardIndexDividers,
    free: getThreadLimit(false),
    premium: getThreadLimit(true),
  },
  { id: 'model', illustration: brain, free: 'notIncluded', premium: 'included' },
  { id: 'pictures', illustration: framedPicture, free: 'notIncluded', premium: 'included' },
  { id: 'photos', illustration: camera, free: 'notIncluded', premium: 'included' },
  {
    id: 'themes',
    illustration: artistPalette,
    free: FREE_THEME_IDS.length,
    premium: THEME_IDS.length,
  },
  { id: 'safety', illustration: shield, free: 'included', premium: 'included' },
] as const;

export function formatFeatureValue(value: FeatureValue, t: TFunction): string {
  return typeof value === 'number' ? String(value) : t(`premium.comparison.${value}`);
}
