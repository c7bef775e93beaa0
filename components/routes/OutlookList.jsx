import { useTranslation } from 'react-i18next';

import useFormat from '../../hooks/useFormat';
import DangerStack from '../bulletin/DangerStack';
import { describeDayRatings } from '../bulletin/dangerText';
import ListCard from '../ui/ListCard';
import ListRow from '../ui/ListRow';

export default function OutlookList({ days }) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormat();
  if (days.length === 0) return null;
  return (
    <ListCard>
      {days.map((day) => (
        <ListRow
          key={day.date}
          leading={<DangerStack day={day} />}
          title={t('routes.bulletin.outlookFor', { date: formatCalendarDate(day.date) })}
          subtitle={describeDayRatings(t, day)}
        />
      ))}
    </ListCard>
  );
}
