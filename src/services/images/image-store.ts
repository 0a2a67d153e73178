/** Photos and pictures, by file name: the app's directory moves between iOS updates. */
export interface ImageStore {
  /** Stores a JPEG and resolves to its file name. */
  save(base64: string): Promise<string>;
  readBase64(fileName: string): Promise<string>;
  getUri(fileName: string): string;
  delete(fileName: string): Promise<void>;
  /** Deletes every stored image and every cached copy. */
  deleteAll(): Promise<void>;
}
