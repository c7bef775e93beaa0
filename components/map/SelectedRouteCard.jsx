import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADII } from '../../assets/styles/tokens';
import useFormat from '../../hooks/useFormat';
import useIsRouteUnlocked from '../../hooks/useIsRouteUnlocked';
import ClosedChip from '../closures/ClosedChip';
import StoredImage from '../photos/StoredImage';
import RouteChips from '../routes/RouteChips';
import AppText from '../ui/AppText';
import IconBadge from '../ui/IconBadge';
import IconButton from '../ui/IconButton';
import Touchable from '../ui/Touchable';
import MapCard from './MapCard';

// In a narrower window, a thumbnail would push the chips onto a second line.
const MIN_WIDTH_WITH_THUMBNAIL = 360;

function RouteThumbnail({ route }) {
  const isUnlocked = useIsRouteUnlocked(route);
  const [photo] = route.photos;
  if (!isUnlocked) return <IconBadge icon={faLock} size={48} />;
  return photo && <StoredImage url={photo.thumbnail_url} style={styles.thumbnail} />;
}

export default function SelectedRouteCard({ route, onPress, onClose }) {
  const { t } = useTranslation();
  const { localizeField } = useFormat();
  const { width, fontScale } = useWindowDimensions();

  return (
    <MapCard contentStyle={styles.content}>
      <Touchable accessibilityHint={t('map.route.hint')} onPress={onPress} style={styles.summary}>
        {width / fontScale >= MIN_WIDTH_WITH_THUMBNAIL && <RouteThumbnail route={route} />}
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={2}>
            {localizeField(route, 'name')}
          </AppText>
          <RouteChips route={route}>
            <ClosedChip route={route} />
          </RouteChips>
        </View>
      </Touchable>
      <IconButton icon={faXmark} label={t('map.route.deselect')} onPress={onClose} />
    </MapCard>
  );
}

const styles = StyleSheet.create({
  content: { padding: 10, paddingRight: 0, flexDirection: 'row', alignItems: 'center', gap: 0 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  thumbnail: { width: 68, height: 58, borderRadius: RADII.thumbnail },
  text: { flex: 1, paddingLeft: 2, gap: 4 },
});
