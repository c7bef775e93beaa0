// Reads and moves the map. `mapFrame` is the app preview's frame, or a page of loadMapPage.

/* global mapPage */

const IDLE_POLL_INTERVAL_MS = 100;

/** Resolves to the map's frame in the app's preview, once it has drawn. */
export async function getMapFrame(page) {
  const frameElement = await page.waitForSelector('iframe[name="map"]');
  const mapFrame = await frameElement.contentFrame();
  await waitForMapIdle(mapFrame);
  return mapFrame;
}

export async function waitForMapIdle(mapFrame) {
  await mapFrame.waitForFunction(() => globalThis.mapPage?.map?.loaded(), null, {
    polling: IDLE_POLL_INTERVAL_MS,
  });
  await mapFrame.evaluate(async () => {
    mapPage.map.triggerRepaint();
    await mapPage.map.once('idle');
  });
}

/** `camera` has any of `center`, `zoom`, `bearing` and `pitch`. */
export async function moveMap(mapFrame, camera) {
  await mapFrame.evaluate((options) => void mapPage.map.jumpTo(options), camera);
  await waitForMapIdle(mapFrame);
}

/** Resolves to the properties of each feature that the layer draws in the viewport. */
export function listRenderedFeatures(mapFrame, layerId) {
  return mapFrame.evaluate(
    (id) =>
      mapPage.map
        .queryRenderedFeatures({ layers: [id] })
        .map(({ properties }) => ({ ...properties })),
    layerId,
  );
}

/** Resolves to the `{ x, y }` of a [longitude, latitude] point in the viewport. */
export function projectPoint(mapFrame, point) {
  return mapFrame.evaluate((lngLat) => ({ ...mapPage.map.project(lngLat) }), point);
}

export async function countRenderedFeatures(mapFrame, layerId) {
  return (await listRenderedFeatures(mapFrame, layerId)).length;
}

/** Resolves to the text, or the image's name, that a layout property has for each drawn symbol. */
export function listRenderedSymbols(mapFrame, layerId, propertyName = 'text-field') {
  return mapFrame.evaluate(
    ([id, name]) =>
      mapPage.map
        .queryRenderedFeatures({ layers: [id] })
        .map(({ layer }) => `${layer.layout[name]}`),
    [layerId, propertyName],
  );
}
