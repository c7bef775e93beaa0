import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { RADII, SPACING } from '../../assets/styles/tokens';
import { getRouteBulletin } from '../../domain/routeBulletin';
import { getVerticalMeters } from '../../domain/routeTerrain';
import useDailyBulletin from '../../hooks/useDailyBulletin';
import useFormat from '../../hooks/useFormat';
import useIsLargeText from '../../hooks/useIsLargeText';
import useIsRouteUnlocked from '../../hooks/useIsRouteUnlocked';
import useSectorById from '../../hooks/useSectorById';
import { selectSavedRouteIds } from '../../store/savedRoutes';
import ClosedChip from '../closures/ClosedChip';
import StoredImage from '../photos/StoredImage';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import RouteChips from './RouteChips';
import { summarizeRouteBulletin } from './routeBulletinText';
import SectorMapImage from './SectorMapImage';

export default memo(function RouteCard({ route }) {
  const { localizeField } = useFormat();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const isUnlocked = useIsRouteUnlocked(route);
  const sector = useSectorById(route.sector_id);
  const isSaved = useSelector((state) => selectSavedRouteIds(state).includes(route.id));

  const thumbnail =
    isUnlocked && route.photos.length > 0 ? (
      <StoredImage url={route.photos[0].thumbnail_url} style={styles.thumbnail} />
    ) : (
      <SectorMapImage isThumbnail sector={sector} focusedRoute={route} style={styles.thumbnail} />
    );

  return (
    <Card
      onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
      style={styles.card}
    >
      {!isLargeText && thumbnail}
      <View style={styles.details}>
        <View>
          <View style={styles.titleLine}>
            <AppText variant="heading" style={styles.title}>
              {localizeField(route, 'name')}
            </AppText>
            {isSaved && <Icon icon={faBookmark} size={13} color="accent" />}
            <ClosedChip route={route} />
          </View>
          <AppText variant="caption" color="textSecondary">
            {isUnlocked ? <RouteFigures route={route} /> : sector?.name}
          </AppText>
        </View>
        <RouteChips route={route} />
        {isUnlocked && <BulletinLine route={route} />}
      </View>
    </Card>
  );
});

function RouteFigures({ route }) {
  const { t } = useTranslation();
  const { formatElevation, formatDistance } = useFormat();
  return t(`routes.figures.${route.kind}`, {
    vertical: formatElevation(getVerticalMeters(route)),
    length: formatDistance(route.length_km * 1000),
    difficulty: route.difficulty,
  });
}

// Every unlocked route has this line: a row without one would read as free of hazard.
function BulletinLine({ route }) {
  const { t } = useTranslation();
  const routeBulletin = getRouteBulletin(useDailyBulletin(), route);
  return (
    <View style={styles.line}>
      <Icon icon={faTriangleExclamation} size={12} color="textSecondary" style={styles.icon} />
      <AppText variant="captionBold" color="textSecondary" style={styles.text}>
        {summarizeRouteBulletin(t, routeBulletin)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10, flexDirection: 'row', gap: SPACING.gap },
  thumbnail: { flexShrink: 1, width: 96, minHeight: 84, borderRadius: RADII.thumbnail },
  // Wide enough for both chips on one line.
  details: { flex: 1, minWidth: 202, justifyContent: 'center', gap: 5 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexGrow: 1, maxWidth: '100%' },
  line: { flexDirection: 'row', gap: 6 },
  icon: { marginTop: 3 },
  text: { flex: 1 },
});
