import type { ApiClient } from '@/api/client';
import type { Database } from '@/database/database';
import type { Message } from '@/database/schema/chat';
import type { AgeBracket } from '@/domain/enums';
import { getUtcOffsetMinutes } from '@/domain/local-date';
import { readIsPremium } from '@/modules/premium/data/entitlement.queries';
import { getProfile } from '@/modules/profile/data/profile.queries';
import type { ImageStore } from '@/services/images/image-store';

import { findThread } from './thread.queries';
import { parseAskResponse, type AskResponse } from '../logic/ask-response';

export interface ChatDependencies {
  api: ApiClient;
  database: Database;
  images: ImageStore;
}

/** The server's response, with the values that its request was made under. */
export type Reply = AskResponse & {
  ageBracket: AgeBracket;
  requestedAt: Date;
};

/** Sends `question` and the thread's context token: no earlier message, and no nickname. */
export async function fetchReply(
  { api, database, images }: ChatDependencies,
  question: Message,
  requestedAt: Date
): Promise<Reply> {
  const { profile, thread, isPremium } = await database.read(async (reader) => ({
    profile: await getProfile(reader),
    thread: await findThread(reader, question.threadId),
    isPremium: await readIsPremium(reader, requestedAt),
  }));
  const { data } = await api.POST('/ask', {
    body: {
      installId: profile.installId,
      text: question.text,
      language: question.language,
      imageBase64: question.imageUri ? await images.readBase64(question.imageUri) : undefined,
      ageBracket: profile.ageBracket,
      mode: thread?.mode,
      contextToken: thread?.contextToken,
      adventureStep: thread?.adventureStep,
      premium: isPremium,
      picturesEnabled: profile.picturesEnabled,
      utcOffsetMinutes: getUtcOffsetMinutes(requestedAt),
      welcomeEndsAt: profile.welcomeEndsAt.toISOString(),
    },
  });
  return { ...parseAskResponse(data), ageBracket: profile.ageBracket, requestedAt };
}
