// About one metre.
const FRACTION_DIGIT_COUNT = 5;

/**
 * Returns decimal degrees, latitude first: "48.60000° N, 63.00000° W". French keeps the decimal
 * point, which is the form that GPS units and dispatch software accept.
 */
export function formatCoordinates([longitude, latitude], language) {
  const formatAngle = (degrees, hemisphere) =>
    `${Math.abs(degrees).toFixed(FRACTION_DIGIT_COUNT)}°\u00A0${hemisphere}`;
  const west = language === 'fr' ? 'O' : 'W';
  return [
    formatAngle(latitude, latitude < 0 ? 'S' : 'N'),
    formatAngle(longitude, longitude < 0 ? west : 'E'),
  ].join(', ');
}
