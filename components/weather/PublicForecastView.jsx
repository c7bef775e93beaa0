import { faCloudSun } from '@fortawesome/free-solid-svg-icons/faCloudSun';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { getRemainingPeriods, isForecastStale } from '../../domain/forecast';
import useFormat from '../../hooks/useFormat';
import useRelativeTime from '../../hooks/useRelativeTime';
import { selectNowMs } from '../../store/device';
import { selectUnits } from '../../store/settings';
import Footnote from '../conditions/Footnote';
import StaleNotice from '../conditions/StaleNotice';
import ResourceView from '../resources/ResourceView';
import ListCard from '../ui/ListCard';
import CurrentPeriod from './CurrentPeriod';
import PeriodRow from './PeriodRow';
import WeatherWarning from './WeatherWarning';

export default function PublicForecastView() {
  const { t } = useTranslation();
  const nowMs = useSelector(selectNowMs);
  return (
    <ResourceView
      resourceName="publicForecast"
      skeletonHeights={[164, 68, 320]}
      isEmpty={({ forecast }) => getRemainingPeriods(forecast, nowMs).length === 0}
      emptyState={{
        icon: faCloudSun,
        title: t('weather.empty.title'),
        message: t('weather.empty.message'),
      }}
    >
      {({ forecast }) => <PublicForecast forecast={forecast} />}
    </ResourceView>
  );
}

/** @param {{ forecast: import('../../services/api/schema').SchemaPublicForecast }} props */
function PublicForecast({ forecast }) {
  const { t } = useTranslation();
  const { formatAge, localizeField } = useFormat();
  const { nowMs, formatDayTime } = useRelativeTime();
  const units = useSelector(selectUnits);
  const [currentPeriod, ...laterPeriods] = getRemainingPeriods(forecast, nowMs);
  const issueText = t('weather.issued', { time: formatDayTime(forecast.issued_at) });

  return (
    <>
      {isForecastStale(forecast, nowMs) && (
        <StaleNotice
          title={t('weather.stale.title', { age: formatAge(forecast.issued_at, nowMs) })}
          message={t('weather.stale.message')}
        />
      )}
      {forecast.warnings.map((warning, index) => (
        <WeatherWarning key={index} warning={warning} />
      ))}
      <CurrentPeriod forecast={forecast} period={currentPeriod} />
      <View>
        <Footnote>
          {[localizeField(forecast, 'location'), issueText].filter(Boolean).join(' · ')}
        </Footnote>
        {units === 'imperial' && <Footnote>{t('weather.metricText')}</Footnote>}
      </View>
      {laterPeriods.length > 0 && (
        <ListCard>
          {laterPeriods.map((period) => (
            <PeriodRow key={period.starts_at} period={period} />
          ))}
        </ListCard>
      )}
      <Footnote>{localizeField(forecast, 'attribution')}</Footnote>
    </>
  );
}
