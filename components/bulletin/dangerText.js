import { BANDS } from '../../domain/cells';

/** Returns the name of the rating of `band`, or the reason why it has none. */
export function getRatingName(t, day, band) {
  if (day[band] !== null) return t(`bulletin.danger.${day[band]}`);
  return t(`bulletin.unrated.${day[`${band}_reason`] ?? 'no_rating'}`);
}

/** Returns, for example, "Alpine: 3 Considerable". */
export function describeBandRating(t, day, band) {
  const rating = [day[band], getRatingName(t, day, band)].filter(Boolean).join(' ');
  return t('bulletin.bandRating', { band: t(`terms.band.${band}`), rating });
}

export function describeDayRatings(t, day) {
  return BANDS.map((band) => describeBandRating(t, day, band)).join('. ');
}
