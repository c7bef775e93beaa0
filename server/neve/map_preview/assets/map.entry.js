// The <map-preview> element. templates/map_preview/map.html renders its content and options.

import { MapLibreMap, NavigationControl, ScaleControl, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';

import { provideStyleImages } from '../../../../map-page/style/images';
import { getFeatureBounds, showFeatures } from './features';
import { connectLinks, connectSelection } from './interactions';
import { buildPreviewStyle } from './style';
import './map.css';

const MAX_ZOOM = 17;
const FIT_OPTIONS = { padding: 40, maxZoom: 15 };

function createMap(container, { baseMap, routes, sectors, ates, bounds, display, locale }) {
  const tileZooms = Object.values(baseMap.archives ?? {}).map((archive) => archive.min_zoom);
  const map = new MapLibreMap({
    container,
    locale,
    style: buildPreviewStyle(baseMap),
    globalState: display,
    bounds: bounds ?? getFeatureBounds([...routes, ...sectors, ...(ates ?? [])]) ?? baseMap.bounds,
    fitBoundsOptions: FIT_OPTIONS,
    minZoom: Math.max(0, ...tileZooms),
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    attributionControl: false,
    cooperativeGestures: true,
    renderWorldCopies: false,
    dragRotate: false,
  });
  // Editors read aspects from this map, so north stays up.
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.addControl(new NavigationControl({ showCompass: false }));
  map.addControl(new ScaleControl());
  provideStyleImages(map);
  return map;
}

class MapPreview extends HTMLElement {
  connectedCallback() {
    this.drawMap().catch((error) => this.showError(error));
  }

  disconnectedCallback() {
    this.map?.remove();
  }

  async drawMap() {
    const options = JSON.parse(this.querySelector('script').textContent);
    const map = createMap(this.querySelector('.map-canvas'), options);
    this.map = map;
    map.on('error', ({ error }) => this.showError(error));
    await map.once('style.load');

    const overlayControl = this.querySelector('[role="radiogroup"]');
    const applyOverlay = () =>
      map.setGlobalStateProperty('overlay', overlayControl.querySelector(':checked').value);
    overlayControl.addEventListener('change', applyOverlay);
    applyOverlay();
    if (options.selectionName) connectSelection(map, options.selectionName);
    else connectLinks(map);

    await showFeatures(map, options);
    await map.once('idle');
    this.ariaBusy = 'false';
  }

  showError(error) {
    console.error(error);
    this.querySelector('[data-map-error]').hidden = false;
    this.ariaBusy = 'false';
  }
}

setWorkerUrl(new URL('worker.js', import.meta.url).href);
customElements.define('map-preview', MapPreview);
