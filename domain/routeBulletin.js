import { getBulletinStatus, getDisplayedDay, getHighestRating, isOutlookDay } from './bulletin';

/**
 * @typedef {object} DailyBulletin
 * @property {'current' | 'absent' | 'seasonEnded' | 'expired' | 'unrated' | 'outsideArea'} status
 * @property {object[]} problems Empty unless the status is 'current'.
 * @property {object} [day] Present only if the status is 'current'.
 * @property {boolean} [isOutlook] `day` is later than the day that the problems describe.
 */

/**
 * Reduces a `/bulletin` response, or null, to what applies on `today`.
 * @returns {DailyBulletin}
 */
export function getDailyBulletin(response, nowMs, today) {
  const status = response ? getBulletinStatus(response, nowMs) : 'absent';
  if (status !== 'current') return { status, problems: [] };

  const { bulletin } = response;
  const day = getDisplayedDay(bulletin, today);
  if (!day || getHighestRating(day) === null) return { status: 'unrated', problems: [] };
  return { status, day, isOutlook: isOutlookDay(bulletin, day), problems: bulletin.problems };
}

/** Returns the cells that `problem` shares with the route itself and with the slopes above it. */
export function getSharedCells(problem, route) {
  return {
    routeCells: problem.cells.filter((cell) => route.cells.includes(cell)),
    overheadCells: problem.cells.filter((cell) => route.overhead_cells.includes(cell)),
  };
}

/**
 * Keeps the problems that share a cell with the route or with the slopes above it.
 * @param {DailyBulletin} dailyBulletin
 * @returns {DailyBulletin}
 */
export function getRouteBulletin(dailyBulletin, route) {
  if (!route.in_forecast_area) return { status: 'outsideArea', problems: [] };
  const problems = dailyBulletin.problems.filter((problem) =>
    Object.values(getSharedCells(problem, route)).some((cells) => cells.length > 0),
  );
  return { ...dailyBulletin, problems };
}
