/** Returns a function that calls `load` until it succeeds once, and then repeats that result. */
export function cacheResult<Result>(load: () => Promise<Result>): () => Promise<Result> {
  let result: Result | undefined;
  return async () => (result ??= await load());
}
