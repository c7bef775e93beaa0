// Bundles map-page/ into one self-contained HTML text, in map-page/build/page.json.

import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { build } from 'esbuild';

import { BROWSER_TARGETS, bundleMapWorker } from './bundle-map-worker.mjs';

const OUTPUT_DIRECTORY = 'map-page/build';

// Hermes stores a string as UTF-16, at twice the size, unless all of it is ASCII. esbuild leaves
// such characters in regular expressions and licence comments.
function escapeNonAscii(script) {
  return script.replace(
    /[\u0080-\uFFFF]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

const { outputFiles } = await build({
  entryPoints: ['map-page/main.js'],
  globalName: 'mapPage',
  bundle: true,
  minify: true,
  write: false,
  target: BROWSER_TARGETS,
  loader: { '.ttf': 'dataurl' },
});
const scriptElements = escapeNonAscii(
  `<script id="worker-source" type="text/plain">${await bundleMapWorker()}</script>` +
    `<script>${outputFiles[0].text}</script>`,
);
const html = readFileSync('map-page/index.html', 'ascii')
  .replace(/\s+/g, ' ')
  // A replacement function keeps `$` sequences in the scripts literal.
  .replace('<!-- scripts -->', () => scriptElements);

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(`${OUTPUT_DIRECTORY}/page.json`, JSON.stringify({ html }));
