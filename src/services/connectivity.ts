export type Connectivity = {
  /** Whether the phone has a network. A host can still be unreachable. */
  isConnected(): boolean;
  /** Calls `listener` after each change, and returns the function that unsubscribes it. */
  subscribe(listener: () => void): () => void;
};
