// Line drawings. Each is a list of SVG paths that begin with an absolute move.

export const ILLUSTRATION_WIDTH = 96;
export const ILLUSTRATION_HEIGHT = 72;

function drawCircle(x, y, radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
}

function drawRays(x, y, innerRadius, outerRadius, bearings) {
  const getPoint = (degrees, radius) => [
    (x + radius * Math.sin((degrees * Math.PI) / 180)).toFixed(2),
    (y - radius * Math.cos((degrees * Math.PI) / 180)).toFixed(2),
  ];
  return bearings
    .map((degrees) => `M${getPoint(degrees, innerRadius)}L${getPoint(degrees, outerRadius)}`)
    .join('');
}

function drawSnowflake(x, y, radius = 5) {
  return drawRays(x, y, -radius, radius, [0, 60, 120]);
}

function drawSun(x, y, radius) {
  const bearings = [0, 45, 90, 135, 180, 225, 270, 315];
  return drawCircle(x, y, radius) + drawRays(x, y, radius * 1.5, radius * 1.95, bearings);
}

function drawFir(x, y) {
  return `M${x} ${y}v-3h-5l3.5-5h-2l3.5-6 3.5 6h-2l3.5 5h-5`;
}

function drawCloud(x, y) {
  return `M${x} ${y}h42a10.5 10.5 0 0 0 0-21 17 17 0 0 0-32.5-3.5A13 13 0 1 0 ${x} ${y}Z`;
}

const HIGH_CLOUD = drawCloud(32, 42);
const LOW_CLOUD = drawCloud(22, 62);
const PEAKS = [
  'M2 66h92M6 66l18-30 5 5 13-25 30 50M58 42l9-12 23 36',
  'M35 30l5 5 4-6 6 4 1.5-1.5M62 37l4 3 3-3 3 1',
];

export const SKY_ILLUSTRATIONS = {
  clear: [drawSun(58, 36, 15)],
  partly_cloudy: [
    LOW_CLOUD,
    'M58 26a12 12 0 1 1 16 13',
    drawRays(70, 28, 17, 22, [-60, -20, 20, 60, 100]),
  ],
  cloudy: [LOW_CLOUD, 'M52 22a14 14 0 0 1 26 3 9.5 9.5 0 0 1 1 19'],
  snow: [HIGH_CLOUD, drawSnowflake(36, 55), drawSnowflake(54, 62), drawSnowflake(71, 54)],
  rain: [HIGH_CLOUD, 'M37 49l-4 10M50 49l-7 18M62 49l-4 10M74 49l-6 15'],
  mixed: [HIGH_CLOUD, 'M38 49l-5 13M73 49l-5 13', drawSnowflake(53, 58)],
  fog: [HIGH_CLOUD, 'M24 51h40M71 51h11M32 59h12M51 59h27M40 67h28'],
  wind: ['M20 28h42a9 9 0 1 0-9-9M12 38h68a8 8 0 1 0-8-8M28 48h36a8 8 0 1 1-8 8'],
  storm: [HIGH_CLOUD, 'M56 47l-9 12h11l-7 11M37 49l-4 10M72 49l-4 10'],
};

export const NIGHT_SKY_ILLUSTRATIONS = {
  ...SKY_ILLUSTRATIONS,
  clear: ['M52 12a25 25 0 1 0 27 34A21 21 0 0 1 52 12Z', 'M74 14v10M69 19h10M87 30v6M84 33h6'],
  partly_cloudy: [LOW_CLOUD, 'M58 26a16 16 0 0 1 14-17 13 13 0 0 0 17 20 16 16 0 0 1-14 11'],
};

export const ILLUSTRATIONS = {
  weather: [
    drawCloud(22, 50),
    'M60 18a10 10 0 1 1 14 10',
    drawRays(70, 19, 14, 17.5, [-50, -10, 30, 70, 110]),
    drawSnowflake(27, 61),
    drawSnowflake(44, 65),
    drawSnowflake(61, 60),
  ],
  webcams: [
    'M18 20v-7a5 5 0 0 1 5-5h8M77 8h8a5 5 0 0 1 5 5v7M90 50v7a5 5 0 0 1-5 5h-8M31 62h-8a5 5 0 0 1-5-5v-7',
    'M27 52l20-30 19 30ZM59 41l7-10 15 21H66M41 31l4 4 3-4 4 3 2-1',
    drawCircle(76, 20, 4),
  ],
  stations: [
    'M66 14v54M66 46 54 68M66 46l12 22M59 59h14M46 68h40',
    'M55 14h22M55 8.5v11a5.5 5.5 0 0 1 0-11ZM77 8.5v11a5.5 5.5 0 0 0 0-11Z',
    drawCircle(66, 10, 3.5),
    'M50 33h28M55 29l-5 4 5 4M78 33l5-5h7l-4 5 4 5h-7Z',
    'M14 20h20a5 5 0 1 0-5-5M8 28h32M20 36h13a4.5 4.5 0 1 1-4.5 4.5',
  ],
  reports: [
    'M14 66l22-32 9 12 7-9 21 29M64 53l11-12 18 25M30 43l4 4 4-4 3 2',
    'M56 4h28a6 6 0 0 1 6 6v12a6 6 0 0 1-6 6h-3l-6 7-6-7H56a6 6 0 0 1-6-6V10a6 6 0 0 1 6-6Z',
    'M58 12.5h24M58 19.5h15',
  ],
  snowReport: [
    'M58 54V6h14v50M58 14h7M58 22h4M58 30h7M58 38h4M58 46h7',
    'M18 60c14-9 28-8 42-5s22 3 33-2M30 69c12-5 22-4 33-2s18 2 26-1',
    drawSnowflake(40, 16),
    drawSnowflake(32, 38, 4),
    drawSnowflake(85, 30),
  ],
  alpine: [...PEAKS, 'M50 15h22a5 5 0 1 0-5-5M57 22h28a4.5 4.5 0 1 0-4.5-4.5'],
  summer: [...PEAKS, drawSun(77, 14, 5.5), drawFir(26, 66), drawFir(39, 66)],
  winter: [
    ...PEAKS,
    drawSnowflake(16, 22, 3.5),
    drawSnowflake(62, 13, 3.5),
    drawSnowflake(82, 27, 3.5),
    drawFir(26, 66),
    drawFir(39, 66),
  ],
};
