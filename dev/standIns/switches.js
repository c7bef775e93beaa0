const DEFAULT_SWITCHES = {
  /** Replaces the address of the development API. */
  apiUrl: null,
  isPanelHidden: false,

  isOffline: false,
  clockOffsetMs: 0,
  /** Free space in bytes, or null for the real value. */
  freeBytes: null,

  isStoreReachable: true,
  /** 'succeed', 'cancel' or 'fail'. */
  purchaseOutcome: 'succeed',
  /** The store account's purchase as { product_id, expires_at }, or null for no history. */
  storeSubscription: null,

  /** 'undetermined', 'granted' or 'denied'. */
  locationPermission: 'undetermined',
  /** The user's answer to the permission prompt. */
  locationPromptAnswer: 'granted',
  hasLocationServices: true,
  /** { point, accuracyMeters, ageMs }, or null for no fix. On a phone, null selects the real GPS. */
  position: null,
};

/** The observable state that controls all stand-ins. */
export function createSwitches(initialValues) {
  let values = { ...DEFAULT_SWITCHES, ...initialValues };
  const listeners = new Set();

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    subscribe,
    getValues: () => values,
    setValues(changes) {
      values = { ...values, ...changes };
      listeners.forEach((listener) => listener(changes));
    },
    watchValue: (name, listener) =>
      subscribe((changes) => {
        if (name in changes) listener(changes[name]);
      }),
  };
}
