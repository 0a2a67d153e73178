export interface NetworkService {
  isConnected(): boolean;
  /** Returns a function that unsubscribes `listener`. */
  onChange(listener: () => void): () => void;
}
