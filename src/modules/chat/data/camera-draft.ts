import type { Database } from '@/database/database';
import { cameraDrafts } from '@/database/schema/chat';
import type { CameraService } from '@/services/camera/camera-service';

import { getDraft, updateDraft } from './draft-store';
import type { ThreadReference } from '../logic/thread';

/** Android can end the app while the camera is open, so the draft is in SQLite meanwhile. */
export async function attachPhoto(
  database: Database,
  camera: CameraService,
  { threadId, mode }: ThreadReference
): Promise<void> {
  await database.transact(async (transaction) => {
    await transaction.delete(cameraDrafts);
    await transaction
      .insert(cameraDrafts)
      .values({ threadId, mode, text: getDraft(threadId).text });
  });
  try {
    const photoBase64 = await camera.takePhoto();
    if (photoBase64 !== null) {
      updateDraft(threadId, { photoBase64 });
    }
  } finally {
    await database.transact(async (transaction) => {
      await transaction.delete(cameraDrafts);
    });
  }
}

/** Restores the draft of an `attachPhoto` that was interrupted, and returns its thread. */
export async function recoverCameraDraft(
  database: Database,
  camera: CameraService
): Promise<ThreadReference | null> {
  const [cameraDraft] = await database.transact(async (transaction) =>
    transaction.delete(cameraDrafts).returning()
  );
  if (!cameraDraft) {
    return null;
  }
  const { threadId, mode, text } = cameraDraft;
  updateDraft(threadId, { text, photoBase64: await camera.recoverPhoto().catch(() => null) });
  return { threadId, mode };
}
