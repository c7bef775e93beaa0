import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { SPACING } from '../../assets/styles/tokens';
import { createPointFeature } from '../../domain/geoJson';
import { useMapEvent, useMapFeatures, useMapReport } from '../../hooks/useMapChannel';
import useMapRecords, { findRecord } from '../../hooks/useMapRecords';
import useRevealOnMap from '../../hooks/useRevealOnMap';
import { selectSelectedRouteId, setSelectedRouteId } from '../../store/mapPreferences';
import Compass from './Compass';
import FeatureSheet from './FeatureSheet';
import MapButtons from './MapButtons';
import MapStatus from './MapStatus';
import MissingAreaCard from './MissingAreaCard';
import PointCard from './PointCard';
import PositionControls from './PositionControls';
import ScaleBar from './ScaleBar';
import SelectedRouteCard from './SelectedRouteCard';

/** Everything that floats over the map, and the responses to its taps. */
export default function MapControls() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const records = useMapRecords();
  const revealOnMap = useRevealOnMap(records);
  const selectedRouteId = useSelector(selectSelectedRouteId);
  const selectedRoute = findRecord(records, { type: 'route', id: selectedRouteId });
  const coverage = useMapReport('coverageChanged');
  const [tappedTargets, setTappedTargets] = useState([]);
  const [inspectedPoint, setInspectedPoint] = useState(null);

  function openRoute(routeId) {
    setTappedTargets([]);
    dispatch(setSelectedRouteId(routeId));
    navigation.navigate('RouteDetail', { routeId });
  }

  function openTargets(targets) {
    const sectorTarget = targets.find(({ type }) => type === 'sector');
    setInspectedPoint(null);
    if (sectorTarget) revealOnMap(sectorTarget);
    else if (targets.length === 1 && targets[0].type === 'route') openRoute(targets[0].id);
    else setTappedTargets(targets);
  }

  const markerFeatures = useMemo(
    () => (inspectedPoint ? [createPointFeature(inspectedPoint)] : []),
    [inspectedPoint],
  );
  useMapFeatures('inspectedPoint', markerFeatures);
  useMapEvent('tapped', ({ targets }) => openTargets(targets));
  useMapEvent('longPressed', ({ point }) => setInspectedPoint(point));

  function renderCard() {
    if (inspectedPoint) {
      return <PointCard point={inspectedPoint} onClose={() => setInspectedPoint(null)} />;
    }
    if (coverage === 'missing') return <MissingAreaCard />;
    return (
      selectedRoute && (
        <SelectedRouteCard
          route={selectedRoute}
          onPress={() => openRoute(selectedRoute.id)}
          onClose={() => dispatch(setSelectedRouteId(null))}
        />
      )
    );
  }

  return (
    <>
      <View style={[styles.top, { top: insets.top }]}>
        <MapStatus isLoading={coverage === null || coverage === 'loading'} />
        <MapButtons />
      </View>
      <View style={styles.bottom}>
        <PositionControls route={selectedRoute} scaleBar={<ScaleBar />} compass={<Compass />} />
        {renderCard()}
      </View>
      <FeatureSheet
        records={records}
        targets={tappedTargets}
        onSelect={(target) => openTargets([target])}
        onClose={() => setTappedTargets([])}
      />
    </>
  );
}

const EDGE_STYLE = {
  position: 'absolute',
  left: 0,
  right: 0,
  padding: SPACING.gap,
  gap: 10,
  pointerEvents: 'box-none',
};

const styles = StyleSheet.create({
  top: { ...EDGE_STYLE, flexDirection: 'row', alignItems: 'flex-start' },
  bottom: { ...EDGE_STYLE, bottom: 0, maxHeight: '60%' },
});
