import type { BlockReason } from '@/domain/enums';

/** The kinds of question that a parent should review, most urgent first. */
export const FLAGS = ['support', 'blocked', 'reported'] as const;

export type Flag = (typeof FLAGS)[number];
export type BlockFlag = Exclude<Flag, 'reported'>;

/** The dashboard counts the flags of this many days. */
export const RECENT_FLAG_DAY_COUNT = 30;

export function getBlockFlag(blockReason: BlockReason): BlockFlag {
  return blockReason === 'support' ? 'support' : 'blocked';
}
