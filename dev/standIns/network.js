/** Reports offline when the switch or `baseNetwork` says so. */
export function createNetworkStandIn(switches, baseNetwork) {
  return {
    subscribe(listener) {
      let isBaseOnline = true;
      const notifyListener = () => listener(isBaseOnline && !switches.getValues().isOffline);
      const unsubscribeFunctions = [
        switches.watchValue('isOffline', notifyListener),
        baseNetwork.subscribe((isOnline) => {
          isBaseOnline = isOnline;
          notifyListener();
        }),
      ];
      notifyListener();
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/** Wraps `fetch` or an axios adapter so that it rejects while the offline switch is on. */
export function blockWhileOffline(switches, sendRequest) {
  return async (...requestArguments) => {
    if (switches.getValues().isOffline) throw new TypeError('Network request failed');
    return sendRequest(...requestArguments);
  };
}
