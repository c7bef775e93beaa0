import { useEffect, useState } from 'react';

import { createStore } from '../store/createStore';
import { watchDevice } from '../store/lifecycle';
import { restoreResource } from '../store/resources/thunks';

// Restored under the splash screen, so that the first frame shows the cached ratings.
const FIRST_FRAME_RESOURCE_NAMES = ['range', 'bulletin'];

async function restoreStore(services) {
  const store = await createStore(services);
  await Promise.all(
    FIRST_FRAME_RESOURCE_NAMES.map((name) => store.dispatch(restoreResource(name))),
  );
  return store;
}

/** Returns the Redux store, or null while its state is read from storage. */
export default function useAppStore(services) {
  const [store, setStore] = useState(null);
  useEffect(() => {
    restoreStore(services).then(setStore);
  }, [services]);
  useEffect(() => store?.dispatch(watchDevice()), [store]);
  return store;
}
