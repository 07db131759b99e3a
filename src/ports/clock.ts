export interface Clock {
  /** The date, in milliseconds since 1970. It jumps when the user sets the clock. */
  now(): number;
  /** Milliseconds from an arbitrary start. It never jumps, but may stand still while asleep. */
  steadyMs(): number;
  /** Calls back once, on a later turn of the event loop. Returns a function that cancels. */
  after(delayMs: number, callback: () => void): () => void;
}
