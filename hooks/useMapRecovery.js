import { useState } from 'react';

import { MINUTE_MS } from '../domain/time';
import useIsScreenVisible from './useIsScreenVisible';
import useServices from './useServices';

// A page that fails this often would drain the battery in a reload loop.
const MAX_FAILURE_COUNT = 4;
const FAILURE_WINDOW_MS = 3 * MINUTE_MS;

const INITIAL_STATE = { pageNumber: 0, hasFailed: false, failureTimes: [] };

/**
 * Decides when a failed map page is replaced. `pageNumber` identifies the page to mount, and is
 * null while there must be none. A hidden screen waits, because the system terminates a hidden
 * page to reclaim its memory.
 */
export default function useMapRecovery() {
  const { clock } = useServices();
  const isVisible = useIsScreenVisible();
  const [{ pageNumber, hasFailed, failureTimes }, setState] = useState(INITIAL_STATE);
  const isRetryLimitReached = failureTimes.length >= MAX_FAILURE_COUNT;

  if (hasFailed && isVisible && !isRetryLimitReached) {
    setState({ pageNumber: pageNumber + 1, hasFailed: false, failureTimes });
  }

  function reportFailure() {
    const nowMs = clock.getTime();
    const recentTimes = failureTimes.filter((timeMs) => nowMs - timeMs < FAILURE_WINDOW_MS);
    setState({ pageNumber, hasFailed: true, failureTimes: [...recentTimes, nowMs] });
  }

  return {
    pageNumber: hasFailed ? null : pageNumber,
    isRetryLimitReached,
    reportFailure,
    resetFailures: () => setState({ ...INITIAL_STATE, pageNumber: pageNumber + 1 }),
  };
}
