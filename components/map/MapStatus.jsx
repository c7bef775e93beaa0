import { faPlane } from '@fortawesome/free-solid-svg-icons/faPlane';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { COLORS } from '../../assets/styles/tokens';
import { selectIsOnline } from '../../store/device';
import LegendPill from './LegendPill';
import MapPill from './MapPill';

export default function MapStatus({ isLoading }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);

  return (
    <View style={styles.column}>
      <LegendPill />
      {!isOnline && <MapPill variant="dark" icon={faPlane} label={t('common.offline')} />}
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
