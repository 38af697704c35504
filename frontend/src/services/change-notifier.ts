/** Tells the other process, app or keyboard, that shared files or the database changed. */
export interface ChangeNotifier {
  notify(): void;
  /** `listener` receives only the other process's notifications. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
