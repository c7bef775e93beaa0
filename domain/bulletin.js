import { ASPECTS, BANDS, formatCell } from './cells';
import { getEpochMs } from './time';

/** @typedef {import('../services/api/schema').SchemaBulletin} Bulletin */

export const DANGER_LEVELS = [1, 2, 3, 4, 5];
export const LIKELIHOODS = ['unlikely', 'possible', 'likely', 'very_likely', 'certain'];

/**
 * Classifies a `/bulletin` response. Expiry alone never means that the season ended.
 * @returns {'seasonEnded' | 'absent' | 'expired' | 'current'}
 */
export function getBulletinStatus({ bulletin, season_ended: hasSeasonEnded }, nowMs) {
  if (hasSeasonEnded) return 'seasonEnded';
  if (!bulletin) return 'absent';
  return hasExpired(bulletin, nowMs) ? 'expired' : 'current';
}

/** `publication` is a bulletin or an alpine forecast. */
export function hasExpired(publication, nowMs) {
  return nowMs > getEpochMs(publication.valid_until);
}

/**
 * Returns the day dated `today`, else the next one (after an evening publication), else null.
 * @param {Bulletin} bulletin
 * @param {string} today The calendar date in the range's time zone.
 */
export function getDisplayedDay(bulletin, today) {
  return bulletin.days.find((day) => day.date >= today) ?? null;
}

export function createUnratedDay(date) {
  return { date, alpine: null, treeline: null, below: null };
}

/** The headline, problems and advice describe the first day only. */
export function isOutlookDay(bulletin, day) {
  return day.date !== bulletin.days[0].date;
}

/** Returns the highest rating of `day`, or null if no band is rated. */
export function getHighestRating(day) {
  const ratings = BANDS.map((band) => day[band]).filter((rating) => rating !== null);
  return ratings.length > 0 ? Math.max(...ratings) : null;
}

/**
 * Groups the bands that have the same aspects in `cells`. Unlike a problem's `aspects` and
 * `elevations`, the groups include no cell that is absent from `cells`.
 * @returns {{ aspects: string[], bands: string[] }[]}
 */
export function groupCells(cells) {
  const groupsByAspects = new Map();
  for (const band of BANDS) {
    const aspects = ASPECTS.filter((aspect) => cells.includes(formatCell(aspect, band)));
    if (aspects.length === 0) continue;
    const bands = groupsByAspects.get(aspects.join())?.bands ?? [];
    groupsByAspects.set(aspects.join(), { aspects, bands: [...bands, band] });
  }
  return [...groupsByAspects.values()];
}
