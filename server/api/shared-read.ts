/**
 * Runs one `read` at a time, and gives all who asked meanwhile the result of the next one. Unlike
 * a timed cache, it never answers with something that was read before the question was asked.
 */
export function sharedRead<Result>(read: () => Promise<Result>): () => Promise<Result> {
  let running: Promise<unknown> = Promise.resolve();
  let next: Promise<Result> | undefined;

  const start = (): Promise<Result> => {
    next = undefined;
    const result = read();
    running = result;
    return result;
  };
  return () => (next ??= running.then(start, start));
}
