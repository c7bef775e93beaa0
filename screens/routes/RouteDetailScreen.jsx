import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { MIN_TOUCH_SIZE, SPACING } from '../../assets/styles/tokens';
import BulletinNotices from '../../components/bulletin/BulletinNotices';
import ClosureNotices from '../../components/closures/ClosureNotices';
import SavedAtBanner from '../../components/resources/SavedAtBanner';
import AtesCard from '../../components/routes/AtesCard';
import BeforeYouLeaveCard from '../../components/routes/BeforeYouLeaveCard';
import ElevationProfile from '../../components/routes/ElevationProfile';
import LockedRouteCard from '../../components/routes/LockedRouteCard';
import NearbySimplerRoutes from '../../components/routes/NearbySimplerRoutes';
import RouteActionBar from '../../components/routes/RouteActionBar';
import RouteBulletinCard from '../../components/routes/RouteBulletinCard';
import RouteChips from '../../components/routes/RouteChips';
import RoutePhotoPager from '../../components/routes/RoutePhotoPager';
import RouteStats from '../../components/routes/RouteStats';
import RouteTopBar from '../../components/routes/RouteTopBar';
import SectorMapImage from '../../components/routes/SectorMapImage';
import UnavailableRoutePage from '../../components/routes/UnavailableRoutePage';
import AppText from '../../components/ui/AppText';
import Chip from '../../components/ui/Chip';
import { getBulletinStatus } from '../../domain/bulletin';
import useFormat from '../../hooks/useFormat';
import useIsRouteUnlocked from '../../hooks/useIsRouteUnlocked';
import useResourceData from '../../hooks/useResourceData';
import useRouteById from '../../hooks/useRouteById';
import useSectorById from '../../hooks/useSectorById';
import { selectNowMs } from '../../store/device';

const PICTURE_ASPECT_RATIO = 1.6;

export default function RouteDetailScreen({ route: { params } }) {
  const route = useRouteById(params.routeId);
  return route ? <RouteDetail route={route} /> : <UnavailableRoutePage />;
}

function RouteDetail({ route }) {
  const { t } = useTranslation();
  const { localizeField } = useFormat();
  const { routes } = useResourceData('routes');
  const sector = useSectorById(route.sector_id);
  const isUnlocked = useIsRouteUnlocked(route);

  const pictureHeight = useWindowDimensions().width / PICTURE_ASPECT_RATIO;
  const pictureExitOffset = pictureHeight - useSafeAreaInsets().top - MIN_TOUCH_SIZE;
  const [isOverPicture, setIsOverPicture] = useState(true);

  return (
    <View style={styles.screen}>
      <RouteTopBar route={route} isOverPicture={isOverPicture} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={(event) =>
          setIsOverPicture(event.nativeEvent.contentOffset.y < pictureExitOffset)
        }
      >
        {isUnlocked && route.photos.length > 0 ? (
          <RoutePhotoPager photos={route.photos} height={pictureHeight} />
        ) : (
          <SectorMapImage
            sector={sector}
            routes={routes.filter((other) => other.sector_id === route.sector_id)}
            focusedRoute={route}
            style={{ height: pictureHeight }}
          />
        )}
        <SavedAtBanner resourceNames={['bulletin', 'closures']} />
        <View style={styles.content}>
          <View style={styles.heading}>
            <AppText variant="label" color="textSecondary">
              {sector?.name}
            </AppText>
            <AppText role="heading" variant="display">
              {localizeField(route, 'name')}
            </AppText>
            <RouteChips route={route}>
              {isUnlocked && (
                <Chip
                  variant="accent"
                  label={t('routes.difficulty', { difficulty: route.difficulty })}
                />
              )}
            </RouteChips>
          </View>
          {route.in_forecast_area && <CurrentBulletinNotices />}
          <ClosureNotices route={route} />
          {isUnlocked && <UnlockedDetails route={route} />}
          <AtesCard rating={route.ates} />
          {!isUnlocked && (
            <LockedRouteCard photoCount={route.photos.length} routeCount={routes.length} />
          )}
          <BeforeYouLeaveCard route={route} />
          <NearbySimplerRoutes route={route} routes={routes} />
        </View>
      </ScrollView>
      <RouteActionBar route={route} isUnlocked={isUnlocked} />
    </View>
  );
}

// A special warning can concern a route that no listed problem overlaps.
function CurrentBulletinNotices() {
  const response = useResourceData('bulletin');
  const nowMs = useSelector(selectNowMs);
  if (!response || getBulletinStatus(response, nowMs) !== 'current') return null;
  return <BulletinNotices bulletin={response.bulletin} />;
}

function UnlockedDetails({ route }) {
  const { localizeField } = useFormat();
  const characteristics = localizeField(route, 'characteristics');
  return (
    <>
      <RouteStats route={route} />
      <RouteBulletinCard route={route} />
      {route.profile.length > 1 && <ElevationProfile profile={route.profile} />}
      {characteristics !== '' && <AppText variant="reading">{characteristics}</AppText>}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { padding: SPACING.page, gap: SPACING.gap },
  heading: { gap: 2 },
});
