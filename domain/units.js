export const UNIT_SYSTEMS = ['metric', 'imperial'];
export const MISSING_VALUE = '–';

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;

// Each entry converts from the API's unit: °C, km/h, cm, mm, or m for elevation and distance.
const UNITS = {
  metric: {
    temperature: { symbol: '°C', factor: 1 },
    speed: { symbol: 'km/h', factor: 1 },
    depth: { symbol: 'cm', factor: 1 },
    rainfall: { symbol: 'mm', factor: 1 },
    elevation: { symbol: 'm', factor: 1 },
    distance: { symbol: 'km', factor: 1 / 1000 },
  },
  imperial: {
    temperature: { symbol: '°F', factor: 1.8, offset: 32 },
    speed: { symbol: 'mph', frenchSymbol: 'mi/h', factor: 1000 / METERS_PER_MILE },
    depth: { symbol: 'in', frenchSymbol: 'po', factor: 1 / 2.54 },
    rainfall: { symbol: 'in', frenchSymbol: 'po', factor: 1 / 25.4 },
    elevation: { symbol: 'ft', frenchSymbol: 'pi', factor: 1 / METERS_PER_FOOT },
    distance: { symbol: 'mi', factor: 1 / METERS_PER_MILE },
  },
};

export function createUnitFormatters(language, unitSystem) {
  const numberFormats = [0, 1].map(
    (fractionDigitCount) =>
      new Intl.NumberFormat(`${language}-CA`, {
        minimumFractionDigits: fractionDigitCount,
        maximumFractionDigits: fractionDigitCount,
      }),
  );

  /** `fractionDigitCount` is 0 or 1. A value that rounds to zero has no sign. */
  function formatNumber(value, fractionDigitCount = 0) {
    const scale = 10 ** fractionDigitCount;
    const magnitude = Math.round(Math.abs(value) * scale) / scale;
    const sign = value < 0 && magnitude > 0 ? '−' : '';
    return sign + numberFormats[fractionDigitCount].format(magnitude);
  }

  function convertQuantity(quantity, value) {
    const { factor, offset = 0 } = UNITS[unitSystem][quantity];
    return value * factor + offset;
  }

  function getUnitSymbol(quantity) {
    const { symbol, frenchSymbol = symbol } = UNITS[unitSystem][quantity];
    return language === 'fr' ? frenchSymbol : symbol;
  }

  function formatQuantity(quantity, value, fractionDigitCount) {
    if (value === null || value === undefined) return MISSING_VALUE;
    const number = formatNumber(convertQuantity(quantity, value), fractionDigitCount);
    return `${number}\u00A0${getUnitSymbol(quantity)}`;
  }

  function formatBytes(byteCount) {
    const byteSymbol = language === 'fr' ? 'o' : 'B';
    if (byteCount < 1e5) return `${formatNumber(Math.ceil(byteCount / 1e3))}\u00A0k${byteSymbol}`;
    const [value, prefix] = byteCount < 1e9 ? [byteCount / 1e6, 'M'] : [byteCount / 1e9, 'G'];
    return `${formatNumber(value, value < 10 ? 1 : 0)}\u00A0${prefix}${byteSymbol}`;
  }

  return {
    formatNumber,
    convertQuantity,
    getUnitSymbol,
    formatBytes,
    formatPrice: (amount, currency) =>
      new Intl.NumberFormat(`${language}-CA`, { style: 'currency', currency }).format(amount),
    formatTemperature: (celsius) => formatQuantity('temperature', celsius),
    formatSpeed: (kilometersPerHour) => formatQuantity('speed', kilometersPerHour),
    formatDepth: (centimeters) => formatQuantity('depth', centimeters),
    formatRainfall: (millimeters) =>
      formatQuantity('rainfall', millimeters, unitSystem === 'imperial' ? 1 : 0),
    formatElevation: (meters) => formatQuantity('elevation', meters),
    formatDistance: (meters) => formatQuantity('distance', meters, 1),
  };
}
