// A cell is one aspect in one elevation band, such as "NE_alpine".

export const ASPECTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
export const BANDS = ['alpine', 'treeline', 'below'];

export function formatCell(aspect, band) {
  return `${aspect}_${band}`;
}

/** Returns the aspect whose 45° interval contains `bearingDegrees`; 22.5° is NE. */
export function getAspect(bearingDegrees) {
  return ASPECTS.at(Math.floor((bearingDegrees + 22.5) / 45) % ASPECTS.length);
}
