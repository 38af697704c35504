export interface NetworkStatus {
  isOnline(): boolean;
  /** Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
