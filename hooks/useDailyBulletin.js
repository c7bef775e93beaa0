import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { getDailyBulletin } from '../domain/routeBulletin';
import { selectToday } from '../store/calendar';
import { selectNowMs } from '../store/device';
import useResourceData from './useResourceData';

export default function useDailyBulletin() {
  const response = useResourceData('bulletin');
  const nowMs = useSelector(selectNowMs);
  const today = useSelector(selectToday);
  return useMemo(() => getDailyBulletin(response, nowMs, today), [response, nowMs, today]);
}
