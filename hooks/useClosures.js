import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { hasClosureEnded } from '../domain/closures';
import { selectToday } from '../store/calendar';
import useResourceData from './useResourceData';

/** Returns the current and upcoming closures. A cached closure disappears once it has ended. */
export default function useClosures() {
  const data = useResourceData('closures');
  const today = useSelector(selectToday);
  return useMemo(
    () => (data?.closures ?? []).filter((closure) => !hasClosureEnded(closure, today)),
    [data, today],
  );
}
