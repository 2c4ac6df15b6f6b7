export type FunctionsService = {
  /** Calls a callable Cloud Function. A rejection carries the Firebase error `code`, such as `functions/internal`. */
  call: (name: string, input: unknown) => Promise<unknown>;
};
