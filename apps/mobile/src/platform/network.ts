export interface Network {
  isOnline(): Promise<boolean>;
  /** Returns the unsubscribe function. */
  onChange(handler: (isOnline: boolean) => void): () => void;
}
