import { faMountain } from '@fortawesome/free-solid-svg-icons/faMountain';
import { faWind } from '@fortawesome/free-solid-svg-icons/faWind';
import { useTranslation } from 'react-i18next';

import { ILLUSTRATIONS } from '../../assets/illustrations';
import { TILE_COLORS } from '../../assets/styles/tokens';
import { hasExpired } from '../../domain/bulletin';
import { MISSING_VALUE } from '../../domain/units';
import useFormat from '../../hooks/useFormat';
import useRelativeTime from '../../hooks/useRelativeTime';
import ValidityPeriod from '../bulletin/ValidityPeriod';
import IllustratedHero from '../conditions/IllustratedHero';
import StaleNotice from '../conditions/StaleNotice';
import TextSections from '../conditions/TextSections';
import ResourceView from '../resources/ResourceView';
import StatTiles from '../ui/StatTiles';
import { describeRidgeWind } from './weatherText';

export default function AlpineForecastView() {
  const { t } = useTranslation();
  return (
    <ResourceView
      resourceName="alpineForecast"
      skeletonHeights={[120, 68, 180]}
      isEmpty={({ forecast }) => forecast === null}
      emptyState={{
        icon: faWind,
        title: t('weather.alpine.empty.title'),
        message: t('weather.alpine.empty.message'),
      }}
    >
      {({ forecast }) => <AlpineForecast forecast={forecast} />}
    </ResourceView>
  );
}

/** @param {{ forecast: import('../../services/api/schema').SchemaAlpineForecast }} props */
function AlpineForecast({ forecast }) {
  const { t } = useTranslation();
  const { formatElevation, formatSpeed, localizeField } = useFormat();
  const { nowMs, formatDayTime } = useRelativeTime();
  const isExpired = hasExpired(forecast, nowMs);
  const stats = [
    { label: t('weather.alpine.freezingLevel'), value: formatElevation(forecast.freezing_level_m) },
    {
      label: t('weather.alpine.ridgeWind'),
      value: describeRidgeWind(t, formatSpeed, forecast) || MISSING_VALUE,
    },
  ];
  const details = {
    icon: faMountain,
    title: t('weather.alpine.details'),
    text: localizeField(forecast, 'text'),
  };

  return (
    <>
      {isExpired && (
        <StaleNotice
          title={t('weather.alpine.expired.title')}
          message={t('weather.alpine.expired.message', {
            time: formatDayTime(forecast.valid_until),
          })}
        />
      )}
      <IllustratedHero
        color={TILE_COLORS.weather}
        illustration={ILLUSTRATIONS.alpine}
        label={t(isExpired ? 'weather.alpine.expiredLabel' : 'weather.alpine.label')}
        headline={localizeField(forecast, 'summary')}
      />
      <StatTiles stats={stats} />
      <TextSections sections={[details]} />
      <ValidityPeriod publication={forecast} />
    </>
  );
}
