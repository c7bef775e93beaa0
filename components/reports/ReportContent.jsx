import { faArrowUpRightFromSquare } from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { useTranslation } from 'react-i18next';

import useFormat from '../../hooks/useFormat';
import useOpenUrl from '../../hooks/useOpenUrl';
import useRelativeTime from '../../hooks/useRelativeTime';
import useSectorNameAt from '../../hooks/useSectorNameAt';
import Footnote from '../conditions/Footnote';
import ShowPinButton from '../conditions/ShowPinButton';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ListCard from '../ui/ListCard';
import ListRow from '../ui/ListRow';
import ReportPhotos from './ReportPhotos';
import ReportTypeChip from './ReportTypeChip';

/** @param {{ report: import('../../services/api/schema').SchemaNetworkReport }} props */
export default function ReportContent({ report }) {
  const { t } = useTranslation();
  const { formatAbsoluteDate, formatDayTime } = useRelativeTime();
  const { formatCoordinates } = useFormat();
  const openUrl = useOpenUrl();
  const sectorName = useSectorNameAt(report.point);
  return (
    <>
      <ReportTypeChip type={report.type} />
      <AppText role="heading" variant="display">
        {report.title}
      </AppText>
      <ReportPhotos report={report} />
      {Boolean(report.summary) && <AppText variant="reading">{report.summary}</AppText>}
      <ListCard>
        <ListRow
          icon={faCalendarDay}
          title={t('reports.observed', { date: formatAbsoluteDate(report.observed_on) })}
          subtitle={t('reports.submitted', { time: formatDayTime(report.submitted_at) })}
        />
        <ListRow
          icon={faLocationDot}
          title={sectorName ?? t('reports.location')}
          subtitle={formatCoordinates(report.point)}
        />
      </ListCard>
      <Button
        title={t('reports.openFull')}
        trailingIcon={faArrowUpRightFromSquare}
        onPress={() => openUrl(report.url)}
      />
      <ShowPinButton pinType="report" pinId={report.id} />
      <Footnote>{t('reports.source')}</Footnote>
    </>
  );
}
