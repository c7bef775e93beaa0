import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faPlane } from '@fortawesome/free-solid-svg-icons/faPlane';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { COLORS } from '../../assets/styles/tokens';
import useClosures from '../../hooks/useClosures';
import { selectIsOnline } from '../../store/device';
import LegendPill from './LegendPill';
import MapPill from './MapPill';

export default function MapStatus({ isLoading }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const rangeClosureCount = useClosures().filter(
    (closure) => closure.route_id === null && closure.sector_id === null,
  ).length;

  return (
    <View style={styles.column}>
      <LegendPill />
      {!isOnline && <MapPill variant="dark" icon={faPlane} label={t('common.offline')} />}
      {rangeClosureCount > 0 && (
        <MapPill
          variant="dark"
          icon={faBan}
          label={t('map.rangeClosures', { count: rangeClosureCount })}
          onPress={() => navigation.navigate('Closures')}
        />
      )}
      {isLoading && (
        <MapPill label={t('map.loading')}>
          <ActivityIndicator color={COLORS.accent} />
        </MapPill>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: 'flex-start', gap: 8, pointerEvents: 'box-none' },
});
