/** A phone runs the app once, so there is no other window to keep out. */
export function windowLock<Result>(task: () => Promise<Result>): Promise<Result> {
  return task();
}
