import { build } from 'esbuild';

// The oldest WebViews that have WebGL2 on a system that the app supports.
export const BROWSER_TARGETS = ['safari16', 'chrome100'];

/** Resolves to the source of MapLibre's worker as a classic script. */
export async function bundleMapWorker() {
  const { outputFiles } = await build({
    entryPoints: ['maplibre-gl/dist/maplibre-gl-worker.mjs'],
    bundle: true,
    minify: true,
    write: false,
    target: BROWSER_TARGETS,
    // The package declares this file free of side effects, which would remove all of it.
    ignoreAnnotations: true,
  });
  return outputFiles[0].text;
}
