import { bubbleThemes, type ThemeId } from '@/theme/tokens';

// The server enforces the message limits; these values mirror it.
export const FREE_DAILY_MESSAGE_LIMIT = 5;
export const WELCOME_DAILY_MESSAGE_LIMIT = 10;

export const THEME_IDS = Object.keys(bubbleThemes) as ThemeId[];
export const DEFAULT_THEME_ID: ThemeId = 'emerald';
export const FREE_THEME_IDS: readonly ThemeId[] = [DEFAULT_THEME_ID, 'violet'];

const FREE_THREAD_LIMIT = 3;
const PREMIUM_THREAD_LIMIT = 15;

export function getThreadLimit(isPremium: boolean): number {
  return isPremium ? PREMIUM_THREAD_LIMIT : FREE_THREAD_LIMIT;
}

/** Returns the free plan's limit. Premium has none. */
export function getDailyMessageLimit(welcomeEndsAt: Date, now: Date): number {
  return now < welcomeEndsAt ? WELCOME_DAILY_MESSAGE_LIMIT : FREE_DAILY_MESSAGE_LIMIT;
}

export function isThemeAvailable(themeId: ThemeId, isPremium: boolean): boolean {
  return isPremium || FREE_THEME_IDS.includes(themeId);
}
