import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACING } from '../../assets/styles/tokens';
import { findNearestSector } from '../../domain/mapQueries';
import { useMapReport } from '../../hooks/useMapChannel';
import useResourceData from '../../hooks/useResourceData';
import { selectCardStateName } from '../offline/cardStates';
import SectorDetails from '../offline/SectorDetails';
import SectorThumbnail from '../offline/SectorThumbnail';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import SectorDownloadAction from './SectorDownloadAction';

/** Offers the sector nearest to the map's centre. A sheet passes `onNavigate` to close itself. */
export default function SectorInView({ onNavigate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const camera = useMapReport('cameraChanged');
  const sectors = useResourceData('sectors')?.sectors ?? [];
  const sector = camera && findNearestSector(camera.center, sectors);
  const stateName = useSelector((state) => sector && selectCardStateName(state, sector));

  function openOfflineMaps() {
    onNavigate();
    navigation.navigate('OfflineMaps');
  }

  return (
    <>
      {sector ? (
        <>
          <View style={styles.summary}>
            <SectorThumbnail sector={sector} />
            <View style={styles.text}>
              <AppText variant="heading">{sector.name}</AppText>
              <SectorDetails sector={sector} stateName={stateName} />
            </View>
          </View>
          <SectorDownloadAction sector={sector} stateName={stateName} />
        </>
      ) : (
        <AppText color="textSecondary">{t('map.download.noSector')}</AppText>
      )}
      <Button variant="text" title={t('map.download.seeAll')} onPress={openOfflineMaps} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1 },
});
