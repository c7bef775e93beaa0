import { faBinoculars } from '@fortawesome/free-solid-svg-icons/faBinoculars';
import { useTranslation } from 'react-i18next';

import Footnote from '../../components/conditions/Footnote';
import ReportSummary from '../../components/reports/ReportSummary';
import ResourceScreen from '../../components/resources/ResourceScreen';
import ResourceView from '../../components/resources/ResourceView';
import Card from '../../components/ui/Card';

export default function ReportsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <ResourceScreen title={t('reports.title')} resourceNames={['reports']}>
      <ResourceView
        resourceName="reports"
        skeletonHeights={[150, 150, 150]}
        isEmpty={({ reports }) => reports.length === 0}
        emptyState={{
          icon: faBinoculars,
          title: t('reports.empty.title'),
          message: t('reports.empty.message'),
        }}
      >
        {({ reports }) => (
          <>
            <Footnote>{t('reports.source')}</Footnote>
            {reports.map((report) => (
              <Card
                key={report.id}
                onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
              >
                <ReportSummary report={report} />
              </Card>
            ))}
          </>
        )}
      </ResourceView>
    </ResourceScreen>
  );
}
