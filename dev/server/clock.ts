/** The real time until it is set. Then it stands still, until it is moved again or reset. */
export function createMovableClock() {
  let frozenAt: number | undefined;
  const now = () => new Date(frozenAt ?? Date.now());
  return {
    now,
    set: (instant: Date | string | number) => void (frozenAt = new Date(instant).getTime()),
    advance: (ms: number) => void (frozenAt = now().getTime() + ms),
    reset: () => void (frozenAt = undefined),
  };
}

export type MovableClock = ReturnType<typeof createMovableClock>;
