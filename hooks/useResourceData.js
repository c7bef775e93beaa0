import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectResourceData } from '../store/resources/selectors';
import { openResource } from '../store/resources/thunks';

/** Returns the last valid response of a resource, or null, and revalidates it if it is stale. */
export default function useResourceData(resourceName) {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(openResource(resourceName));
  }, [dispatch, resourceName]);
  return useSelector((state) => selectResourceData(state, resourceName));
}
