export type Clock = {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
};

export const systemClock: Clock = { getTime: () => Date.now() };
