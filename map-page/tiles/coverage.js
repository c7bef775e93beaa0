// Covers the tiles that have not arrived with the blank grid. MapLibre would leave them white or
// fill them from a coarse ancestor, and both look like gentle terrain.

import { createFeatureCollection, createPolygonFeature } from '../../domain/geoJson';
import { getBoundsRing, isPointInBounds } from '../../domain/geometry';
import { skipRepeatedValues } from '../skipRepeatedValues';
import { getTileBounds } from './tileGrid';

function listVisibleTiles(map, sourceId) {
  const { tileSize, minzoom, maxzoom, roundZoom } = map.getSource(sourceId);
  return map
    .coveringTiles({ tileSize, minzoom, maxzoom, roundZoom, terrain: map.terrain })
    .map(({ canonical }) => canonical);
}

/** `getTileProblem(archiveName, tile)` returns 'missing', 'loading' or undefined. */
export function showCoverage(map, channel, getTileProblem) {
  const showGrid = skipRepeatedValues((tileBounds) => {
    const features = tileBounds.map((bounds) => createPolygonFeature([getBoundsRing(bounds)]));
    map.getSource('missingTiles').setData(createFeatureCollection(features));
  });
  const sendCoverage = skipRepeatedValues((coverage) =>
    channel.sendNotification('coverageChanged', coverage),
  );

  function listGaps(archiveName) {
    return listVisibleTiles(map, archiveName).flatMap((tile) => {
      const problem = getTileProblem(archiveName, tile);
      return problem ? { problem, bounds: getTileBounds(tile) } : [];
    });
  }

  function updateCoverage() {
    const isSlopeShown = map.getGlobalState().overlay === 'slope';
    const gaps = ['vector', 'elevation', ...(isSlopeShown ? ['slope'] : [])].flatMap(listGaps);
    showGrid(gaps.map(({ bounds }) => bounds));

    // A prompt for a gap at the edge would hide the sector that the skier is reading.
    const center = map.getCenter().toArray();
    if (
      gaps.some(({ problem, bounds }) => problem === 'missing' && isPointInBounds(center, bounds))
    ) {
      sendCoverage('missing');
    } else {
      sendCoverage(gaps.some(({ problem }) => problem === 'loading') ? 'loading' : 'covered');
    }
  }

  map.on('render', updateCoverage);
}
