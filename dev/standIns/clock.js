export function createClockStandIn(switches, baseClock) {
  return {
    getTime: () => baseClock.getTime() + switches.getValues().clockOffsetMs,
    subscribe(listener) {
      const unsubscribeFunctions = [
        baseClock.subscribe(listener),
        switches.watchValue('clockOffsetMs', listener),
      ];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
