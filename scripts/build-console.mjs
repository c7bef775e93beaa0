// Bundles the console's scripts, styles, fonts and icons into server/neve/console/static/build/.
// server/neve/<package>/assets/<name>.entry.js (or .css) becomes <package>/<name>.js (or .css).

import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { fas } from '@fortawesome/free-solid-svg-icons';
import { build } from 'esbuild';

const SOURCE_DIRECTORY = 'server/neve';
const OUTPUT_DIRECTORY = 'server/neve/console/static/build';
const ENTRY_PATTERN = /^(\w+)\/assets\/([\w-]+)\.entry\.(?:js|css)$/;

function listEntryPoints(sourcePaths) {
  return sourcePaths
    .filter((path) => ENTRY_PATTERN.test(path))
    .map((path) => ({
      in: `${SOURCE_DIRECTORY}/${path}`,
      out: path.replace(ENTRY_PATTERN, '$1/$2'),
    }));
}

/** Returns a sprite of the icons whose names occur as string literals in the sources. */
function renderIconSprite(sourcePaths) {
  const literals = new Set(
    sourcePaths
      .filter((path) => /\.(py|html|js)$/.test(path))
      .map((path) => readFileSync(`${SOURCE_DIRECTORY}/${path}`, 'utf8'))
      .flatMap((source) => source.match(/(?<=["'])[a-z][a-z\d-]+(?=["'])/g) ?? []),
  );
  const symbols = Object.values(fas)
    .filter(({ iconName }) => literals.has(iconName))
    .map(
      ({ iconName, icon: [width, height, , , path] }) =>
        `<symbol id="${iconName}" viewBox="0 0 ${width} ${height}" overflow="visible"><path d="${path}"/></symbol>`,
    );
  return `<svg xmlns="http://www.w3.org/2000/svg">${[...new Set(symbols)].join('')}</svg>`;
}

function renderFavicon(color) {
  const [width, height, , , path] = fas.faMountain.icon;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"><path fill="${color}" d="${path}"/></svg>`;
}

/** Flattens { surfaceDark: value } under `--color` to `--color-surface-dark:value;`. */
function renderCssVariables(name, value) {
  if (typeof value === 'number') return `${name}:${value}px;`;
  if (typeof value === 'string') return `${name}:${value};`;
  return Object.entries(value)
    .map(([key, child]) =>
      renderCssVariables(`${name}-${key.replace(/[A-Z]/g, '-$&').toLowerCase()}`, child),
    )
    .join('');
}

// The package has no "type": "module", so Node would warn about importing the file by its path.
const tokenSource = readFileSync('assets/styles/tokens.js', 'utf8');
const tokens = await import(`data:text/javascript,${encodeURIComponent(tokenSource)}`);
const cssVariables = [
  renderCssVariables('--color', tokens.COLORS),
  renderCssVariables('--danger', tokens.DANGER_COLORS),
  renderCssVariables('--ates', tokens.ATES_COLORS),
  renderCssVariables('--route', tokens.ROUTE_COLORS),
  renderCssVariables('--radius', tokens.RADII),
];

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const sourcePaths = readdirSync(SOURCE_DIRECTORY, { recursive: true });

writeFileSync(`${OUTPUT_DIRECTORY}/tokens.css`, `:root{${cssVariables.join('')}}`);
writeFileSync(`${OUTPUT_DIRECTORY}/icons.svg`, renderIconSprite(sourcePaths));
writeFileSync(`${OUTPUT_DIRECTORY}/favicon.svg`, renderFavicon(tokens.COLORS.accent));
await build({
  entryPoints: listEntryPoints(sourcePaths),
  outdir: OUTPUT_DIRECTORY,
  publicPath: '/console/static',
  bundle: true,
  // Entry modules share one instance of each common module, such as the socket.
  splitting: true,
  format: 'esm',
  minify: true,
  // maplibre-gl marks its worker as free of side effects, which would remove it.
  ignoreAnnotations: true,
  loader: { '.ttf': 'file', '.png': 'file', '.svg': 'file' },
  logLevel: 'warning',
});
