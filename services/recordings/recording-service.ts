export type RecordingService = {
  /** Resolves when playback has ended or `signal` has aborted it. Rejects when `url` is neither cached nor reachable. */
  play: (url: string, rate: number, signal: AbortSignal) => Promise<void>;
  /** Downloads the recordings that are not cached yet. Never rejects: a later call retries what failed. */
  cache: (urls: string[], signal: AbortSignal) => Promise<void>;
};
