import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { MIN_TOUCH_SIZE } from '../../assets/styles/tokens';
import useFormat from '../../hooks/useFormat';
import useStartDownload from '../../hooks/useStartDownload';
import useTripReadiness from '../../hooks/useTripReadiness';
import { refreshResources } from '../../store/resources/thunks';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import ListCard from '../ui/ListCard';
import SectionTitle from '../ui/SectionTitle';
import { showToast } from '../ui/ToastHost';

export default function BeforeYouLeaveCard({ route }) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormat();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const startDownload = useStartDownload();
  const { tripDate, statuses } = useTripReadiness(route);

  async function refreshConditions() {
    const isCurrent = await dispatch(refreshResources(['bulletin', 'closures']));
    showToast(t(isCurrent ? 'routes.readiness.refreshed' : 'routes.readiness.refreshFailed'));
  }

  const downloadSector = () => startDownload(route.sector_id);
  const openPaywall = () => navigation.navigate('Paywall');
  const remedies = {
    sector: {
      missing: downloadSector,
      outdated: downloadSector,
      pending: () => navigation.navigate('OfflineMaps'),
    },
    bulletin: { missing: refreshConditions },
    subscription: { missing: openPaywall, ending: openPaywall },
    closures: { unknown: refreshConditions, closed: () => navigation.navigate('Closures') },
  };

  return (
    <>
      <SectionTitle
        variant="title"
        title={t('routes.readiness.title')}
        detail={t('routes.readiness.date', { date: formatCalendarDate(tripDate) })}
      />
      <ListCard>
        {Object.entries(statuses).map(([checkName, status]) => (
          <CheckRow
            key={checkName}
            checkName={checkName}
            status={status}
            onRemedy={remedies[checkName][status]}
          />
        ))}
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {t('routes.readiness.note')}
        </AppText>
      </ListCard>
    </>
  );
}

function CheckRow({ checkName, status, onRemedy }) {
  const { t } = useTranslation();
  const [isRunning, setIsRunning] = useState(false);
  const isReady = status === 'ready';

  async function runRemedy() {
    setIsRunning(true);
    await onRemedy();
    setIsRunning(false);
  }

  return (
    <View style={styles.row}>
      <View style={styles.statement}>
        <Icon
          icon={isReady ? faCircleCheck : faCircleExclamation}
          size={18}
          color={isReady ? 'accent' : 'text'}
        />
        <AppText variant={isReady ? 'body' : 'bodyBold'} style={styles.text}>
          {t(`routes.readiness.${checkName}.${status}.text`)}
        </AppText>
      </View>
      {onRemedy && (
        <Button
          variant="tinted"
          title={t(`routes.readiness.${checkName}.${status}.action`)}
          isLoading={isRunning}
          onPress={runRemedy}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 8,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: 8,
  },
  statement: { flexGrow: 1, flexBasis: 128, flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
  button: { paddingHorizontal: 14 },
  note: { paddingVertical: 10 },
});
