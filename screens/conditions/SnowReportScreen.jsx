import { faNoteSticky } from '@fortawesome/free-solid-svg-icons/faNoteSticky';
import { faRulerVertical } from '@fortawesome/free-solid-svg-icons/faRulerVertical';
import { faSnowflake } from '@fortawesome/free-solid-svg-icons/faSnowflake';
import { useTranslation } from 'react-i18next';

import { ILLUSTRATIONS } from '../../assets/illustrations';
import { COLORS } from '../../assets/styles/tokens';
import IllustratedHero from '../../components/conditions/IllustratedHero';
import StaleNotice from '../../components/conditions/StaleNotice';
import TextSections from '../../components/conditions/TextSections';
import ResourceScreen from '../../components/resources/ResourceScreen';
import ResourceView from '../../components/resources/ResourceView';
import Button from '../../components/ui/Button';
import StatTiles from '../../components/ui/StatTiles';
import useFormat from '../../hooks/useFormat';
import useRelativeTime from '../../hooks/useRelativeTime';

export default function SnowReportScreen({ navigation }) {
  const { t } = useTranslation();
  const stationsButton = (
    <Button
      variant="outline"
      title={t('snowReport.seeStations')}
      onPress={() => navigation.navigate('Stations')}
    />
  );
  return (
    <ResourceScreen title={t('snowReport.title')} resourceNames={['snowReport']}>
      <ResourceView
        resourceName="snowReport"
        skeletonHeights={[144, 68, 160]}
        isEmpty={({ report }) => report === null}
        emptyState={{
          icon: faRulerVertical,
          title: t('snowReport.empty.title'),
          message: t('snowReport.empty.message'),
          children: stationsButton,
        }}
      >
        {({ report }) => (
          <>
            <SnowReport report={report} />
            {stationsButton}
          </>
        )}
      </ResourceView>
    </ResourceScreen>
  );
}

/** @param {{ report: import('../../services/api/schema').SchemaSnowReport }} props */
function SnowReport({ report }) {
  const { t } = useTranslation();
  const { formatDepth, localizeField } = useFormat();
  const { today, formatDateAge, formatDayAndDate } = useRelativeTime();
  return (
    <>
      {report.date < today && (
        <StaleNotice
          title={t('snowReport.stale.title', { age: formatDateAge(report.date) })}
          message={t('snowReport.stale.message')}
        />
      )}
      <IllustratedHero
        color={COLORS.accent}
        illustration={ILLUSTRATIONS.snowReport}
        label={formatDayAndDate(report.date)}
        figure={formatDepth(report.new24_cm)}
        text={t('snowReport.newSnowCaption')}
      />
      <StatTiles
        stats={[
          { label: t('snowReport.new24'), value: formatDepth(report.new24_cm) },
          { label: t('snowReport.new72'), value: formatDepth(report.new72_cm) },
          { label: t('snowReport.base'), value: formatDepth(report.base_cm) },
        ]}
      />
      <TextSections
        sections={[
          {
            icon: faSnowflake,
            title: t('snowReport.surface'),
            text: localizeField(report, 'surface'),
          },
          {
            icon: faNoteSticky,
            title: t('snowReport.notes'),
            text: localizeField(report, 'notes'),
          },
        ]}
      />
    </>
  );
}
