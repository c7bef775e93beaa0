import { LngLat, MercatorCoordinate } from 'maplibre-gl';

import { getBoundsCenter } from '../domain/geometry';
import { skipRepeatedValues } from './skipRepeatedValues';

const WORLD_SIZE_PIXELS = 512;
const MAX_ZOOM = 17;
const MAX_FIT_ZOOM = 15;
const PITCH_3D_DEGREES = 60;
const MAX_PITCH_DEGREES = 72;
const MOVE_DURATION_MS = 600;
const MIN_FOLLOW_ZOOM = 14;
// A camera that moved with every fix would draw frames, and drain the battery, all day.
const FOLLOW_TOLERANCE_PIXELS = 24;

const clampValue = (value, min, max) => Math.min(Math.max(value, min), max);

/** Returns the zooms at which `bounds` spans the viewport's width and its height. */
function getSpanningZooms([west, south, east, north]) {
  const southWest = MercatorCoordinate.fromLngLat([west, south]);
  const northEast = MercatorCoordinate.fromLngLat([east, north]);
  return [
    Math.log2(innerWidth / WORLD_SIZE_PIXELS / (northEast.x - southWest.x)),
    Math.log2(innerHeight / WORLD_SIZE_PIXELS / (southWest.y - northEast.y)),
  ].map((zoom) => clampValue(zoom, 0, MAX_ZOOM));
}

/** Returns the map's camera options. Without `camera`, the range fills the viewport. */
export function getCameraOptions({ bounds, archives }, camera) {
  const [west, south, east, north] = bounds;
  const minTileZoom = Math.max(...Object.values(archives).map((archive) => archive.min_zoom));
  // `maxBounds` would keep a portrait screen from showing the whole of a wide range.
  const constrainCamera = (center, zoom) => ({
    center: new LngLat(clampValue(center.lng, west, east), clampValue(center.lat, south, north)),
    zoom: clampValue(zoom, Math.max(Math.min(...getSpanningZooms(bounds)), minTileZoom), MAX_ZOOM),
  });
  return {
    center: getBoundsCenter(bounds),
    zoom: Math.max(...getSpanningZooms(bounds)),
    ...camera,
    maxPitch: MAX_PITCH_DEGREES,
    transformConstrain: constrainCamera,
  };
}

function getMetersPerPixel(map) {
  const unitsPerMeter = MercatorCoordinate.fromLngLat(
    map.getCenter(),
  ).meterInMercatorCoordinateUnits();
  return 1 / (unitsPerMeter * WORLD_SIZE_PIXELS * 2 ** map.getZoom());
}

function moveCamera(map, { bounds, padding, ...camera }) {
  if (bounds) {
    map.fitBounds(bounds, { padding, maxZoom: MAX_FIT_ZOOM, duration: MOVE_DURATION_MS });
  } else {
    map.easeTo({ ...camera, duration: MOVE_DURATION_MS });
  }
}

function set3d(map, is3d) {
  map.setTerrain(is3d ? { source: 'terrain' } : null);
  // An animation back to 2D could be interrupted by a touch, and leave the flat map tilted.
  map.setMaxPitch(is3d ? MAX_PITCH_DEGREES : 0);
  if (is3d) map.touchPitch.enable();
  else map.touchPitch.disable();
  // A restored camera keeps its pitch.
  if (is3d && map.getPitch() === 0) moveCamera(map, { pitch: PITCH_3D_DEGREES });
}

/** Returns the listener of `followPoint`, whose payload is null outside follow mode. */
function createFollower(map) {
  let wasFollowing = false;
  return (center) => {
    if (center && !wasFollowing) {
      moveCamera(map, { center, zoom: Math.max(map.getZoom(), MIN_FOLLOW_ZOOM) });
    } else if (center && !map.isMoving()) {
      const offsetPixels = map.project(center).dist(map.project(map.getCenter()));
      if (offsetPixels > FOLLOW_TOLERANCE_PIXELS) moveCamera(map, { center });
    }
    wasFollowing = center !== null;
  };
}

function reportCamera(map, channel) {
  const [sendScale, sendBearing, sendCamera] = [
    'scaleChanged',
    'bearingChanged',
    'cameraChanged',
  ].map((type) => skipRepeatedValues((payload) => channel.sendNotification(type, payload)));

  function sendChanges() {
    const bearing = map.getBearing();
    // Rounding keeps a pan, which changes neither value, from sending a message per frame.
    sendScale(Number(getMetersPerPixel(map).toPrecision(3)));
    sendBearing(Math.round(bearing));
    if (map.isMoving()) return;
    const center = map.getCenter().toArray();
    sendCamera({ center, zoom: map.getZoom(), bearing, pitch: map.getPitch() });
  }

  map.on('render', sendChanges);
  map.on('moveend', sendChanges);
}

export function connectCamera(map, channel) {
  reportCamera(map, channel);
  channel.subscribe('moveCamera', (target) => {
    channel.sendNotification('followInterrupted');
    moveCamera(map, target);
  });
  channel.subscribe('resetNorth', () => moveCamera(map, { bearing: 0 }));
  channel.subscribe('set3d', (is3d) => set3d(map, is3d));
  channel.subscribe('followPoint', createFollower(map));
}
