const ROUND_MANTISSAS = [5, 2, 1];

function roundDown(value) {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * (ROUND_MANTISSAS.find((mantissa) => mantissa * magnitude <= value) ?? 1);
}

/** Returns the longest bar of a round length within `maxWidth` points, as `{ width, label }`. */
export function computeScaleBar(metersPerPoint, maxWidth, unitFormatters) {
  const { convertQuantity, formatNumber, getUnitSymbol } = unitFormatters;
  const maxMeters = metersPerPoint * maxWidth;
  const quantity = convertQuantity('distance', maxMeters) >= 1 ? 'distance' : 'elevation';
  const maxLength = convertQuantity(quantity, maxMeters);
  const length = roundDown(maxLength);
  return {
    width: Math.round((maxWidth * length) / maxLength),
    label: `${formatNumber(length)}\u00A0${getUnitSymbol(quantity)}`,
  };
}
