/** In milliseconds. */
export interface Timing {
  /** Silence on the socket after which a ping goes out. */
  quiet: number;
  /** How long the socket may take to answer. */
  answer: number;
  firstRetry: number;
  longestRetry: number;
  /** The pause between reads over HTTP while there is no socket. */
  poll: number;
}

export const DEFAULT_TIMING: Timing = {
  quiet: 15_000,
  answer: 5_000,
  firstRetry: 500,
  longestRetry: 15_000,
  poll: 3_000,
};
