/** Runs `operation` now and reports its result or exception the way a native module does. */
export function toPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}
