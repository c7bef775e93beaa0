import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { isSectorDownloadable } from '../../domain/downloads';
import { findNearestSector } from '../../domain/mapQueries';
import useMapChannel, { useMapReport } from '../../hooks/useMapChannel';
import useResourceData from '../../hooks/useResourceData';
import { selectIsOnline } from '../../store/device';
import { selectReadyManifests } from '../../store/downloads/selectors';
import { selectCardStateName } from '../offline/cardStates';
import SectorDetails from '../offline/SectorDetails';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import MapCard from './MapCard';
import { MAX_MAP_FONT_SCALE } from './MapPill';
import SectorDownloadAction from './SectorDownloadAction';

// A sector holds whole tiles, which reach about this far beyond its bounds.
const MAX_SECTOR_DISTANCE_METERS = 1500;

/** Explains the blank grid at the map's centre and offers the sector that would fill it. */
export default function MissingAreaCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const channel = useMapChannel();
  const camera = useMapReport('cameraChanged');
  const isOnline = useSelector(selectIsOnline);
  const storedIds = useSelector(selectReadyManifests).map((manifest) => manifest.sector_id);
  const absentSectors = (useResourceData('sectors')?.sectors ?? []).filter(
    (sector) => isSectorDownloadable(sector) && !storedIds.includes(sector.id),
  );
  const sector =
    camera && findNearestSector(camera.center, absentSectors, MAX_SECTOR_DISTANCE_METERS);
  const stateName = useSelector((state) => sector && selectCardStateName(state, sector));
  const isRequested = Boolean(sector) && stateName !== 'available';
  const textKey = `map.missing.${sector ? 'sector' : 'area'}`;

  return (
    <MapCard>
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText role="heading" variant="heading" maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}>
            {t(`${textKey}.title`, { name: sector?.name })}
          </AppText>
          {isRequested ? (
            <SectorDetails sector={sector} stateName={stateName} />
          ) : (
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_MAP_FONT_SCALE}
            >
              {t(isOnline ? 'map.missing.weakSignal' : `${textKey}.offline`)}
            </AppText>
          )}
        </View>
        {isOnline && (
          <IconButton
            variant="tinted"
            icon={faArrowsRotate}
            label={t('common.retry')}
            onPress={() => channel.sendNotification('retryMissingTiles')}
          />
        )}
      </View>
      {sector && <SectorDownloadAction key={sector.id} sector={sector} stateName={stateName} />}
      {!sector && !isOnline && (
        <Button
          variant="tinted"
          title={t('map.download.seeAll')}
          onPress={() => navigation.navigate('OfflineMaps')}
        />
      )}
    </MapCard>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: 8 },
  text: { flex: 1, gap: 2 },
});
