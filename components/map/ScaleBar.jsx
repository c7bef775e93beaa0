import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, FONTS } from '../../assets/styles/tokens';
import { computeScaleBar } from '../../domain/scaleBar';
import useFormat from '../../hooks/useFormat';
import { useMapReport } from '../../hooks/useMapChannel';
import useResourceData from '../../hooks/useResourceData';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

const MAX_BAR_WIDTH = 84;
// The Open Database License requires this name on the map itself.
const OPENSTREETMAP = 'OpenStreetMap';

/** The scale, and the attribution, which opens the full list of sources. */
export default function ScaleBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormat();
  const metersPerPoint = useMapReport('scaleChanged');
  const attributions = useResourceData('range')?.range?.attributions ?? [];
  if (metersPerPoint === null) return null;

  const { width, label } = computeScaleBar(metersPerPoint, MAX_BAR_WIDTH, formatters);
  const usesOpenStreetMap = attributions.some(({ text_en: text }) => text.includes(OPENSTREETMAP));
  return (
    <Touchable
      aria-label={t('map.scaleLabel', { length: label })}
      hitSlop={8}
      onPress={() => navigation.navigate('About')}
      style={styles.plate}
    >
      <View style={styles.scale}>
        <View style={[styles.bar, { width }]} />
        <AppText allowFontScaling={false} style={styles.length}>
          {label}
        </AppText>
      </View>
      <AppText color="textSecondary" allowFontScaling={false} style={styles.attribution}>
        © {usesOpenStreetMap ? OPENSTREETMAP : t('map.sources')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plate: {
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 9,
    backgroundColor: 'rgba(255, 255, 255, 0.82)',
  },
  scale: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: COLORS.text },
  length: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 15 },
  attribution: { fontSize: 10, lineHeight: 13 },
});
