import { z } from 'zod';

import type { components } from '@/api/schema.generated';
import { LANGUAGES, type TopicTag } from '@/domain/enums';
import { topicAppearances } from '@/theme/appearances';

export type AskResponse = components['schemas']['AskResponse'];

const TOPIC_TAGS = Object.keys(topicAppearances) as TopicTag[];

// A newer server can send a `topicTag` or `blockReason` that this version has no text for.
const askResponseSchema = z
  .object({
    status: z.enum(['answered', 'blocked']),
    text: z.string(),
    language: z.enum(LANGUAGES),
    trickyWords: z.array(z.string()),
    wordMeanings: z.array(z.object({ term: z.string(), meaning: z.string() })),
    suggestions: z.array(z.string()),
    topicTag: z.enum(TOPIC_TAGS).catch('other'),
    blockReason: z.enum(['unsuitable', 'personalInfo', 'photo', 'support']).nullable().catch(null),
    remaining: z.number().nullable(),
    contextToken: z.string().nullable(),
    pictureUrl: z.string().nullable(),
    pictureCredit: z.string().nullable(),
  })
  .refine(({ status, text }) => status === 'blocked' || text !== '', 'An answer has empty text');

/** Throws for an invalid `body`, which would otherwise stay in SQLite and break its thread. */
export function parseAskResponse(body: unknown): AskResponse {
  return askResponseSchema.parse(body);
}
