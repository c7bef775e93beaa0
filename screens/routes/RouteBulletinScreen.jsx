import { faArrowRight } from '@fortawesome/free-solid-svg-icons/faArrowRight';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../assets/styles/tokens';
import BulletinNotices from '../../components/bulletin/BulletinNotices';
import DangerRatings from '../../components/bulletin/DangerRatings';
import ResourceScreen from '../../components/resources/ResourceScreen';
import BulletinStatusNotice from '../../components/routes/BulletinStatusNotice';
import OutlookList from '../../components/routes/OutlookList';
import RouteProblemCard from '../../components/routes/RouteProblemCard';
import RouteRose from '../../components/routes/RouteRose';
import UnavailableRoutePage from '../../components/routes/UnavailableRoutePage';
import LockedCard from '../../components/subscription/LockedCard';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Notice from '../../components/ui/Notice';
import SectionTitle from '../../components/ui/SectionTitle';
import { getRouteBulletin } from '../../domain/routeBulletin';
import useDailyBulletin from '../../hooks/useDailyBulletin';
import useFormat from '../../hooks/useFormat';
import useIsRouteUnlocked from '../../hooks/useIsRouteUnlocked';
import useRelativeTime from '../../hooks/useRelativeTime';
import useResourceData from '../../hooks/useResourceData';
import useRouteById from '../../hooks/useRouteById';

export default function RouteBulletinScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { localizeField } = useFormat();
  const route = useRouteById(params.routeId);
  if (!route) return <UnavailableRoutePage />;

  return (
    <ResourceScreen title={localizeField(route, 'name')} resourceNames={['bulletin']}>
      <RouteBulletin route={route} />
      <Notice
        icon={faCircleInfo}
        title={t('routes.bulletin.limits')}
        message={t('routes.bulletin.method')}
      />
      <Button
        title={t('routes.bulletin.readFull')}
        trailingIcon={faArrowRight}
        onPress={() => navigation.navigate('Bulletin')}
      />
    </ResourceScreen>
  );
}

function RouteBulletin({ route }) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormat();
  const { formatDayAndDate } = useRelativeTime();
  const isUnlocked = useIsRouteUnlocked(route);
  const bulletin = useResourceData('bulletin')?.bulletin;
  const { status, day, isOutlook, problems } = getRouteBulletin(useDailyBulletin(), route);

  if (!isUnlocked) {
    const features = [{ icon: faTriangleExclamation, label: t('routes.bulletin.problems') }];
    return <LockedCard features={features} actionTitle={t('paywall.subscribe')} />;
  }
  if (status !== 'current') return <BulletinStatusNotice status={status} />;
  return (
    <>
      <BulletinNotices bulletin={bulletin} />
      <Card style={styles.card}>
        <SectionTitle
          title={t(isOutlook ? 'routes.bulletin.outlookFor' : 'routes.bulletin.dangerFor', {
            date: formatDayAndDate(day.date),
          })}
        />
        <DangerRatings day={day} />
        <AppText variant="caption" color="textSecondary">
          {t('routes.bulletin.allBands')}
        </AppText>
      </Card>
      <SectionTitle
        variant="title"
        title={t(problems.length > 0 ? 'routes.bulletin.problems' : 'routes.bulletin.noMatch')}
        detail={t('routes.bulletin.problemsDate', {
          date: formatCalendarDate(bulletin.days[0].date),
        })}
      />
      {problems.map((problem, index) => (
        <RouteProblemCard key={index} problem={problem} route={route} />
      ))}
      {problems.length === 0 && (
        <Card style={styles.card}>
          <RouteRose route={route} />
          <AppText>{t('routes.bulletin.noMatchMessage')}</AppText>
        </Card>
      )}
      <OutlookList days={bulletin.days.filter(({ date }) => date > day.date)} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
});
