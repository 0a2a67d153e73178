import type { Database, Transaction } from '@/database/database';
import type { ImageStore } from '@/services/images/image-store';

/** Stores a JPEG and resolves to its file name. */
export type SaveImage = (base64: string) => Promise<string>;

/**
 * Runs a transaction whose image files are deleted if it rolls back. Saving them inside the
 * transaction also orders them against Reset all.
 */
export async function transactWithImages<Result>(
  { database, images }: { database: Database; images: ImageStore },
  write: (transaction: Transaction, saveImage: SaveImage) => Promise<Result>
): Promise<Result> {
  const fileNames: string[] = [];

  async function saveImage(base64: string): Promise<string> {
    const fileName = await images.save(base64);
    fileNames.push(fileName);
    return fileName;
  }

  try {
    return await database.transact((transaction) => write(transaction, saveImage));
  } catch (error) {
    await Promise.all(fileNames.map((fileName) => images.delete(fileName)));
    throw error;
  }
}
