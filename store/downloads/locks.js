import pLimit from 'p-limit';

function getLock(runningTasks, lockName) {
  if (!runningTasks.has(lockName)) runningTasks.set(lockName, pLimit(1));
  return runningTasks.get(lockName);
}

/** Held while a record is written or files are deleted. Never held during a network request. */
export function getStorageLock({ runningTasks }) {
  return getLock(runningTasks, 'downloads/storageLock');
}

/** Held during one pass over the queued sectors. */
export function getQueueLock({ runningTasks }) {
  return getLock(runningTasks, 'downloads/queueLock');
}
