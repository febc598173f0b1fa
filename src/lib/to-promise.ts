/** Runs `operation` now, and turns its exception into a rejection. */
export function toPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}
