/** 'ok', or the code that the call was refused with. */
export const outcome = (call: Promise<unknown>) =>
  call.then(
    () => 'ok',
    (error) => error.code ?? Promise.reject(error),
  );

/** How many calls ended each way: `{ ok: 1, SLOT_FULL: 19 }`. */
export async function tally(calls: Promise<unknown>[]) {
  const counts = {};
  for (const result of await Promise.all(calls.map(outcome)))
    counts[result] = (counts[result] ?? 0) + 1;
  return counts;
}
