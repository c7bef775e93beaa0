import { line } from 'd3-shape';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { COLORS, MAP_COLORS, ROUTE_COLORS } from '../../assets/styles/tokens';
import { computeMapImageLayout } from '../../domain/mapImageLayout';
import StoredImage from '../photos/StoredImage';

const formatPath = line().digits(1);

/** A sector's static map picture with `routes` drawn on it, zoomed to `focusedRoute` if given. */
export default function SectorMapImage({ style, ...layerProps }) {
  const [size, setSize] = useState(null);
  return (
    <View
      aria-hidden
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={[styles.frame, style]}
    >
      {size?.width > 0 && layerProps.sector && <MapLayers size={size} {...layerProps} />}
    </View>
  );
}

function MapLayers({ size, sector, routes = [], focusedRoute, isThumbnail = false }) {
  const { imageFrame, projectPoint } = computeMapImageLayout(
    sector.bbox,
    size,
    focusedRoute?.geometry.coordinates,
  );
  const url = isThumbnail ? sector.thumbnail_url : sector.map_image_url;
  const lineWidth = isThumbnail ? 0.8 : 1.6;

  function renderRoute(route, width) {
    const path = formatPath(route.geometry.coordinates.map(projectPoint));
    return (
      <G key={route.id} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={path} stroke={COLORS.surface} strokeWidth={width * 1.9} />
        <Path
          d={path}
          stroke={ROUTE_COLORS[route.kind].line}
          strokeWidth={width}
          strokeDasharray={route.kind === 'ascent' ? [width * 1.5, width * 2] : undefined}
        />
      </G>
    );
  }

  return (
    <>
      {url && (
        <StoredImage
          url={url}
          fallback={null}
          contentFit="fill"
          style={[styles.layer, imageFrame]}
        />
      )}
      <Svg width={size.width} height={size.height} style={styles.layer}>
        {routes
          .filter((route) => route !== focusedRoute)
          .map((route) => renderRoute(route, lineWidth))}
        {focusedRoute && renderRoute(focusedRoute, lineWidth * 2.8)}
      </Svg>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: MAP_COLORS.forest },
  layer: { position: 'absolute' },
});
