import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import useFormat from '../../hooks/useFormat';
import useRelativeTime from '../../hooks/useRelativeTime';
import { selectIsOnline } from '../../store/device';
import { selectSectorDownload } from '../../store/downloads/selectors';
import { checkForUpdate } from '../../store/downloads/thunks';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import ProgressBar from '../ui/ProgressBar';
import { CARD_STATES } from './cardStates';

const getPercent = (progress) => Math.floor(progress * 100);

function hasSamePercentAndState(firstDownload, secondDownload) {
  const roundDownload = ({ receivedBytes, progress, ...fields }) => ({
    ...fields,
    percent: getPercent(progress),
  });
  return shallowEqual(roundDownload(firstDownload), roundDownload(secondDownload));
}

/** The lines under a sector's name: the only part of its card that progress renders, once a percent. */
export default function SectorDetails({ sector, stateName }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormat();
  const { formatInstantDate } = useRelativeTime();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const download = useSelector(
    (state) => selectSectorDownload(state, sector.id),
    hasSamePercentAndState,
  );
  const { status } = CARD_STATES[stateName];
  const hasUpdate = stateName === 'updateAvailable';
  const needsUpdateCheck = hasUpdate && download.updateBytes === null && isOnline;

  useEffect(() => {
    if (needsUpdateCheck) dispatch(checkForUpdate(sector.id));
  }, [dispatch, needsUpdateCheck, sector]);

  function formatSummary() {
    if (stateName === 'downloading' || (download.isQueued && download.receivedBytes > 0)) {
      return t('offline.progress', {
        received: formatBytes(download.receivedBytes),
        total: formatBytes(download.totalBytes),
        percent: getPercent(download.progress),
      });
    }
    const parts = [
      sector.route_ids && t('offline.routeCount', { count: sector.route_ids.length }),
      download.sizeBytes > 0 && formatBytes(download.sizeBytes),
    ];
    return parts.filter(Boolean).join(' · ');
  }

  return (
    <>
      <AppText variant="caption" color="textSecondary">
        {formatSummary()}
      </AppText>
      {download.isUsable && !download.isQueued && (
        <AppText variant="caption" color="textSecondary">
          {t('offline.savedOn', { date: formatInstantDate(download.downloadedAt, 'monthDay') })}
        </AppText>
      )}
      {stateName === 'downloading' && (
        <View style={styles.progress}>
          <ProgressBar
            progress={download.progress}
            label={t('offline.progressLabel', { name: sector.name })}
          />
        </View>
      )}
      {status && (
        <View style={styles.status}>
          {status.icon && <Icon icon={status.icon} size={12} color={status.color} />}
          <AppText variant="captionBold" color={status.color} style={styles.statusText}>
            {hasUpdate && download.updateBytes > 0
              ? t('offline.updateSize', { size: formatBytes(download.updateBytes) })
              : t(`offline.status.${stateName}`)}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: 5 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  statusText: { flexShrink: 1 },
});
