import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import useFormat from '../../hooks/useFormat';
import usePosition from '../../hooks/usePosition';
import useServices from '../../hooks/useServices';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';

const STATUSES_BY_ACCESS = { disabled: 'disabled', denied: 'noAccess', undetermined: 'noAccess' };

export default function EmergencyPositionCard() {
  const { t } = useTranslation();
  const { formatCoordinates, formatElevation, formatTime } = useFormat();
  const { links } = useServices();
  const position = usePosition();
  // Rescuers would be sent to where the skier was, not where the skier is.
  const fix = position.quality === 'stale' ? null : position.fix;
  const status = STATUSES_BY_ACCESS[position.access] ?? 'searching';

  return (
    <Card variant="hero" style={styles.card}>
      <AppText variant="label" color="accentOnDark">
        {t('emergency.position.title')}
      </AppText>
      <AppText selectable variant={fix ? 'display' : 'title'} color="textOnDark">
        {fix ? formatCoordinates(fix.point) : t(`emergency.position.${status}.title`)}
      </AppText>
      <AppText color="textSecondaryOnDark">
        {fix
          ? t('emergency.position.details', {
              accuracy: formatElevation(fix.accuracyMeters),
              time: formatTime(fix.timeMs),
            })
          : t(`emergency.position.${status}.message`)}
      </AppText>
      {status === 'disabled' && (
        <Button
          variant="primaryOnDark"
          title={t('common.openSettings')}
          onPress={() => links.openLocationSettings()}
          style={styles.button}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  button: { marginTop: 8 },
});
