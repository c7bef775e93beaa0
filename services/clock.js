import { MINUTE_MS } from '../domain/time';

// Deadlines fall on whole minutes, and a tick must come after them.
const TICK_DELAY_MS = 50;

export const systemClock = {
  getTime: () => Date.now(),

  /** Calls `listener` at the start of each minute. Returns the unsubscribe function. */
  subscribe(listener) {
    let timeoutId;
    function scheduleTick() {
      const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS) + TICK_DELAY_MS;
      timeoutId = setTimeout(() => {
        scheduleTick();
        listener();
      }, delayMs);
    }
    scheduleTick();
    return () => clearTimeout(timeoutId);
  },
};
