/** A clock that moves only when a test moves it. It starts at the real time, which the app's clock reads. */
export function createTestClock() {
  let nowMs = Date.now();
  return {
    now: () => new Date(nowMs),
    setTime(time: Date | string | number) {
      nowMs = new Date(time).getTime();
    },
    advanceTime(durationMs: number) {
      nowMs += durationMs;
    },
  };
}
