/** A running clock that can be set to another time. */
export function movableClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    advance(milliseconds: number) {
      offset += milliseconds;
    },
    set(moment: Date | string | number) {
      offset = new Date(moment).getTime() - Date.now();
    },
  };
}
