import { faBinoculars } from '@fortawesome/free-solid-svg-icons/faBinoculars';
import { useTranslation } from 'react-i18next';

import ReportContent from '../../components/reports/ReportContent';
import ResourceScreen from '../../components/resources/ResourceScreen';
import ResourceView from '../../components/resources/ResourceView';
import useResourceData from '../../hooks/useResourceData';

export default function ReportDetailScreen({ route }) {
  const { t } = useTranslation();
  const report = useResourceData('reports')?.reports.find(({ id }) => id === route.params.reportId);
  return (
    <ResourceScreen title={t('reports.detailTitle')} resourceNames={['reports']}>
      <ResourceView
        resourceName="reports"
        skeletonHeights={[72, 236, 140]}
        isEmpty={() => !report}
        emptyState={{
          icon: faBinoculars,
          title: t('reports.notFound.title'),
          message: t('reports.notFound.message'),
        }}
      >
        {() => <ReportContent report={report} />}
      </ResourceView>
    </ResourceScreen>
  );
}
