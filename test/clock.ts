/** Defined by setup/timeZoneEnvironment.js, which a test file selects in its docblock. */
declare function setTimeZone(timeZone: string): void;

afterEach(() => jest.useRealTimers());

/** Stops `Date` at `time`, which is local unless it has an offset. Timers keep running. */
export function setClock(time: string, timeZone?: string) {
  if (timeZone) setTimeZone(timeZone);
  jest.useFakeTimers({
    now: new Date(time),
    doNotFake: [
      'setTimeout',
      'clearTimeout',
      'setInterval',
      'clearInterval',
      'setImmediate',
      'clearImmediate',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'nextTick',
      'queueMicrotask',
      'performance',
    ],
  });
}
