const HIT_RADIUS_PIXELS = 8;

/** Calls `handleClick` with the properties of the topmost clicked feature that has `propertyName`. */
function listenForFeatureClicks(map, propertyName, handleClick) {
  function findFeature({ x, y }) {
    const box = [
      [x - HIT_RADIUS_PIXELS, y - HIT_RADIUS_PIXELS],
      [x + HIT_RADIUS_PIXELS, y + HIT_RADIUS_PIXELS],
    ];
    return map.queryRenderedFeatures(box, { filter: ['has', propertyName] })[0];
  }

  map.on('mousemove', ({ point }) => {
    map.getCanvas().style.cursor = findFeature(point) ? 'pointer' : '';
  });
  map.on('click', ({ point }) => {
    const feature = findFeature(point);
    if (feature) handleClick(feature.properties);
  });
}

export function connectLinks(map) {
  listenForFeatureClicks(map, 'url', ({ url }) => location.assign(url));
}

/** Keeps the selected route equal to the checked radio button named `inputName`. */
export function connectSelection(map, inputName) {
  const inputs = [...document.getElementsByName(inputName)];
  const showSelection = () =>
    map.setGlobalStateProperty(
      'selectedRouteId',
      inputs.find(({ checked }) => checked)?.value ?? '',
    );

  inputs.forEach((input) => input.addEventListener('change', showSelection));
  listenForFeatureClicks(map, 'id', ({ id }) => inputs.find(({ value }) => value === id)?.click());
  showSelection();
}
