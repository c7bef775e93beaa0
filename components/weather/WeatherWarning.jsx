import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';

import { hasWarningExpired } from '../../domain/forecast';
import { capitalizeText } from '../../domain/relativeTime';
import useFormat from '../../hooks/useFormat';
import useOpenUrl from '../../hooks/useOpenUrl';
import useRelativeTime from '../../hooks/useRelativeTime';
import Notice from '../ui/Notice';

/** An expired warning stays visible as such: a phone without a connection misses its renewal. */
export default function WeatherWarning({ warning }) {
  const { t } = useTranslation();
  const { localizeField } = useFormat();
  const { nowMs, formatDayTime } = useRelativeTime();
  const openUrl = useOpenUrl();
  // The source writes its titles in capitals.
  const title = capitalizeText(localizeField(warning, 'title').toLowerCase());
  const url = localizeField(warning, 'url');
  const handlePress = url ? () => openUrl(url) : undefined;

  if (hasWarningExpired(warning, nowMs)) {
    const message = t('weather.warningExpired', { time: formatDayTime(warning.expires_at) });
    return (
      <Notice icon={faClockRotateLeft} title={title} message={message} onPress={handlePress} />
    );
  }
  const message =
    warning.issued_at && t('weather.warningIssued', { time: formatDayTime(warning.issued_at) });
  // The title can name the alert's colour level, so the card has no hazard colour of its own.
  return (
    <Notice
      variant="warning"
      icon={faTriangleExclamation}
      title={title}
      message={message}
      onPress={handlePress}
    />
  );
}
