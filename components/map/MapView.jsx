import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { MAP_COLORS } from '../../assets/styles/tokens';
import { createBlockReader } from '../../domain/mapArchives';
import { MapChannelContext } from '../../hooks/useMapChannel';
import useMapRecovery from '../../hooks/useMapRecovery';
import useServices from '../../hooks/useServices';
import { setIs3d } from '../../store/mapPreferences';
import Button from '../ui/Button';
import FocusedStatusBar from '../ui/FocusedStatusBar';
import MessageState from '../ui/MessageState';
import MapFallback from './MapFallback';
import MapPage from './MapPage';

/** Keeps a map page running under `children`, which reach it through the hooks of useMapChannel. */
export default function MapView({ source, children }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { fileClient } = useServices();
  const { pageNumber, isRetryLimitReached, reportFailure, resetFailures } = useMapRecovery();
  // The cached blocks outlive a page, so a reload without a signal shows what was already seen.
  const [readRemoteBytes] = useState(() => createBlockReader(fileClient.fetchRange));
  const [channel, setChannel] = useState(null);
  const [isSupported, setIsSupported] = useState(true);

  // The 3D surface needs the most memory, and its switch is out of reach while there is no map.
  function retryWithout3d() {
    dispatch(setIs3d(false));
    resetFailures();
  }

  if (!isSupported) {
    return (
      <MapFallback>
        <MessageState
          icon={faMobileScreen}
          title={t('map.unsupported.title')}
          message={t(Platform.OS === 'ios' ? 'map.unsupported.ios' : 'map.unsupported.android')}
        >
          {/* A WebView also withholds WebGL for a while after a GPU crash. */}
          <Button title={t('common.retry')} onPress={() => setIsSupported(true)} />
          <Button
            variant="text"
            title={t('map.browseRoutes')}
            onPress={() => navigation.navigate('Routes')}
          />
        </MessageState>
      </MapFallback>
    );
  }
  if (isRetryLimitReached) {
    return (
      <MapFallback>
        <MessageState icon={faMap} title={t('map.failed.title')} message={t('map.failed.message')}>
          <Button title={t('common.retry')} onPress={retryWithout3d} />
        </MessageState>
      </MapFallback>
    );
  }
  return (
    <View style={styles.map}>
      <FocusedStatusBar contentStyle="dark" />
      <View accessible role="img" aria-label={t('map.description')} style={StyleSheet.absoluteFill}>
        {pageNumber !== null && (
          <MapPage
            key={JSON.stringify([pageNumber, source])}
            source={source}
            readRemoteBytes={readRemoteBytes}
            onChannelChange={setChannel}
            onUnsupported={() => setIsSupported(false)}
            onFailure={reportFailure}
          />
        )}
      </View>
      <MapChannelContext value={channel}>{children}</MapChannelContext>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: MAP_COLORS.ground },
});
