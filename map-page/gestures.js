const SYMBOL_LAYER_IDS = ['pin', 'sector-label'];
const TAPPABLE_LAYER_IDS = [...SYMBOL_LAYER_IDS, 'selected-route', 'route'];
// The first search that finds something wins: a precise tap needs no chooser, and a gloved one
// still reaches a line within half of the minimum touch size.
const TAP_SEARCHES = [
  { radiusPixels: 1, layers: SYMBOL_LAYER_IDS },
  { radiusPixels: 8, layers: TAPPABLE_LAYER_IDS },
  { radiusPixels: 16, layers: TAPPABLE_LAYER_IDS },
  { radiusPixels: 24, layers: TAPPABLE_LAYER_IDS },
];
const DOUBLE_TAP_INTERVAL_MS = 250;

/** Returns `{ type, id }` of each feature near a screen point. */
function findTargets(map, { x, y }) {
  for (const { radiusPixels, layers } of TAP_SEARCHES) {
    const box = [
      [x - radiusPixels, y - radiusPixels],
      [x + radiusPixels, y + radiusPixels],
    ];
    // A feature appears once for each tile that holds a part of it.
    const targetsByKey = new Map(
      map
        .queryRenderedFeatures(box, { layers })
        .map(({ properties: { type, id } }) => [`${type}/${id}`, { type, id }]),
    );
    if (targetsByKey.size > 0) return [...targetsByKey.values()];
  }
  return [];
}

export function reportGestures(map, channel) {
  let tapTimeoutId;
  let isTapCancelled = false;

  function cancelTap() {
    isTapCancelled = true;
    clearTimeout(tapTimeoutId);
  }

  function startPress() {
    isTapCancelled = false;
    clearTimeout(tapTimeoutId);
  }

  map.getCanvasContainer().addEventListener('pointerdown', startPress);
  // The first tap of a double tap, which zooms, must not open a route.
  map.on('click', ({ point }) => {
    if (isTapCancelled) return;
    const targets = findTargets(map, point);
    tapTimeoutId = setTimeout(
      () => channel.sendNotification('tapped', { targets }),
      DOUBLE_TAP_INTERVAL_MS,
    );
  });
  map.on('dblclick', cancelTap);
  // MapLibre reports a long press as a context menu event.
  map.on('contextmenu', ({ lngLat }) => {
    cancelTap();
    channel.sendNotification('longPressed', { point: lngLat.toArray() });
  });
  map.on('dragstart', ({ originalEvent }) => {
    const isPinch = originalEvent?.touches?.length > 1;
    if (!isPinch) channel.sendNotification('followInterrupted');
  });
}
