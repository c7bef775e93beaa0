import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { isPointInBounds } from '../../domain/geometry';
import { createPositionFeatures } from '../../domain/mapFeatures';
import { useMapEvent, useMapFeatures, useMapState } from '../../hooks/useMapChannel';
import usePosition from '../../hooks/usePosition';
import { selectHasPremiumAccess } from '../../store/entitlement';
import { selectMapSource } from '../../store/mapArchives';
import IconButton from '../ui/IconButton';
import LocationAccessSheet from './LocationAccessSheet';
import PositionStatus from './PositionStatus';

/**
 * The position's dot, status and button: the only part of the screen that a GPS fix renders.
 * `scaleBar` and `compass` share their row.
 */
export default function PositionControls({ route, scaleBar, compass }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPremiumAccess = useSelector(selectHasPremiumAccess);
  const { bounds } = useSelector(selectMapSource);
  const { access, fix, quality, requestAccess } = usePosition(hasPremiumAccess);
  const [isFollowRequested, setIsFollowRequested] = useState(false);
  const [refusedAccess, setRefusedAccess] = useState(null);
  const isWatching = hasPremiumAccess && access === 'granted';
  const isOnMap = fix !== null && isPointInBounds(fix.point, bounds);
  const isFollowing = isFollowRequested && isWatching;

  // The explanation closes when the user returns from the settings with access granted.
  if (refusedAccess !== null && access === 'granted') setRefusedAccess(null);

  async function handleLocate() {
    if (!hasPremiumAccess) {
      navigation.navigate('Paywall');
      return;
    }
    setIsFollowRequested(true);
    const newAccess = await requestAccess();
    if (newAccess !== 'granted') setRefusedAccess(newAccess);
  }

  const features = useMemo(() => createPositionFeatures(fix, quality), [fix, quality]);
  useMapFeatures('position', features);
  useMapState('followPoint', isFollowing && isOnMap ? fix.point : null);
  useMapEvent('followInterrupted', () => setIsFollowRequested(false));

  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <PositionStatus
          fix={fix}
          quality={quality}
          route={route}
          isSearching={isWatching && fix === null}
          isOnMap={isOnMap}
        />
        {scaleBar}
      </View>
      {compass}
      <IconButton
        variant={isFollowing ? 'primary' : 'floating'}
        icon={faLocationCrosshairs}
        label={t('map.position.locate')}
        aria-selected={isFollowing}
        onPress={handleLocate}
      />
      {refusedAccess !== null && (
        <LocationAccessSheet access={refusedAccess} onClose={() => setRefusedAccess(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8, pointerEvents: 'box-none' },
  status: { flex: 1, alignItems: 'flex-start', gap: 6, pointerEvents: 'box-none' },
});
