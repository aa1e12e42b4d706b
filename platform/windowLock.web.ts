/** Keeps the browser's other tabs out of storage. Plain HTTP has no locks; there the head check alone guards. */
export async function windowLock<Result>(task: () => Promise<Result>): Promise<Result> {
  return navigator.locks ? navigator.locks.request('diary', task) : task();
}
