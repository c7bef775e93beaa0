import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { PIN_ICONS } from '../../assets/pinIcons';
import { COLORS } from '../../assets/styles/tokens';
import useFormat from '../../hooks/useFormat';
import { selectRangeMap } from '../../store/mapArchives';
import {
  LAYER_NAMES,
  OVERLAYS,
  selectOverlay,
  selectShownLayers,
  setLayerShown,
  setOverlay,
} from '../../store/mapPreferences';
import { ROUTE_KIND_ICONS } from '../routes/RouteChips';
import AppText from '../ui/AppText';
import SegmentedControl from '../ui/SegmentedControl';
import ToggleRow from '../ui/ToggleRow';
import { AtesLegend, SlopeLegend } from './legends';

const LAYER_ICONS = { ...ROUTE_KIND_ICONS, ...PIN_ICONS };

export default function LayerOptions() {
  const { t } = useTranslation();
  const { formatElevation } = useFormat();
  const dispatch = useDispatch();
  const overlay = useSelector(selectOverlay);
  const shownLayers = useSelector(selectShownLayers);
  const resolution = formatElevation(useSelector(selectRangeMap)?.resolution_m);

  return (
    <>
      <SegmentedControl
        options={OVERLAYS.map((value) => ({ value, label: t(`map.${value}.name`) }))}
        value={overlay}
        onChange={(value) => dispatch(setOverlay(value))}
      />
      <View style={styles.legend}>
        {overlay === 'ates' && <AtesLegend />}
        {overlay === 'slope' && <SlopeLegend />}
        <AppText variant="caption" color="textSecondary">
          {t(`map.${overlay}.note`, { resolution })}
        </AppText>
      </View>
      <View style={styles.toggles}>
        {LAYER_NAMES.map((layerName) => (
          <ToggleRow
            key={layerName}
            icon={LAYER_ICONS[layerName]}
            title={t(`map.layers.${layerName}`)}
            value={shownLayers[layerName]}
            onChange={(isShown) => dispatch(setLayerShown({ layerName, isShown }))}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The sheet grows upwards, so a changing height would move the control from under the finger.
  legend: { minHeight: 72, justifyContent: 'center', gap: 6 },
  toggles: { borderTopWidth: 1, borderTopColor: COLORS.border },
});
