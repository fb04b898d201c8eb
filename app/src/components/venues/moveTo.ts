/** A copy of the list with the entry at `from` now at `to`. */
export function moveTo<Entry>(list: Entry[], from: number, to: number): Entry[] {
  const moved = [...list];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}
