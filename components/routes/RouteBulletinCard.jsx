import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../assets/styles/tokens';
import { getRouteBulletin } from '../../domain/routeBulletin';
import useDailyBulletin from '../../hooks/useDailyBulletin';
import useRelativeTime from '../../hooks/useRelativeTime';
import DangerStack from '../bulletin/DangerStack';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import BulletinStatusNotice from './BulletinStatusNotice';
import { summarizeRouteBulletin } from './routeBulletinText';

export default function RouteBulletinCard({ route }) {
  const { t } = useTranslation();
  const { formatDayAndDate } = useRelativeTime();
  const navigation = useNavigation();
  const routeBulletin = getRouteBulletin(useDailyBulletin(), route);
  const { status, day, isOutlook, problems } = routeBulletin;
  const openDetails = () => navigation.navigate('RouteBulletin', { routeId: route.id });

  if (status !== 'current') return <BulletinStatusNotice status={status} onPress={openDetails} />;
  return (
    <Card variant="dark" onPress={openDetails}>
      <View style={styles.summary}>
        <DangerStack day={day} isOnDark />
        <View style={styles.text}>
          <AppText variant="label" color="accentOnDark">
            {t(isOutlook ? 'routes.bulletin.outlookFor' : 'routes.bulletin.dangerFor', {
              date: formatDayAndDate(day.date),
            })}
          </AppText>
          <AppText variant="bodyBold" color="textOnDark">
            {t(problems.length > 0 ? 'routes.bulletin.match' : 'routes.bulletin.noMatch')}
          </AppText>
          <AppText variant="caption" color="textOnDark">
            {summarizeRouteBulletin(t, routeBulletin)}
          </AppText>
        </View>
        <Icon icon={faChevronRight} size={13} color="textOnDark" />
      </View>
      <AppText variant="caption" color="textSecondaryOnDark" style={styles.limits}>
        {t('routes.bulletin.limits')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.borderOnDark,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  text: { flex: 1, gap: 1 },
  limits: { marginTop: 8 },
});
