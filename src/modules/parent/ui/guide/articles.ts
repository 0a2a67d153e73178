import blueHeart from '@iconify-icons/fluent-emoji-flat/blue-heart';
import crown from '@iconify-icons/fluent-emoji-flat/crown';
import locked from '@iconify-icons/fluent-emoji-flat/locked';
import peopleHugging from '@iconify-icons/fluent-emoji-flat/people-hugging';
import scroll from '@iconify-icons/fluent-emoji-flat/scroll';
import shield from '@iconify-icons/fluent-emoji-flat/shield';
import { router } from 'expo-router';

import type { Appearance } from '@/theme/appearances';

/** The text of each article is at `parent.guide.articles.<id>`. */
export const ARTICLES = [
  { id: 'together', illustration: peopleHugging, tint: 'pink', isNumbered: false },
  { id: 'safety', illustration: shield, tint: 'green', isNumbered: true },
  { id: 'privacy', illustration: locked, tint: 'amber', isNumbered: false },
  { id: 'support', illustration: blueHeart, tint: 'blue', isNumbered: true },
  { id: 'plans', illustration: crown, tint: 'violet', isNumbered: false },
  { id: 'licenses', illustration: scroll, tint: 'orange', isNumbered: false },
] as const satisfies (Appearance & { id: string; isNumbered: boolean })[];

export type Article = (typeof ARTICLES)[number];

export function openArticle(id: Article['id']): void {
  // A singular route keeps a double tap from stacking the article twice.
  router.push(
    { pathname: '/parent/guide', params: { article: id } },
    { dangerouslySingular: (name, { article }) => `${name}:${article}` }
  );
}
