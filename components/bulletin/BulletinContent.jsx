import { useTranslation } from 'react-i18next';

import useFormat from '../../hooks/useFormat';
import useRelativeTime from '../../hooks/useRelativeTime';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import SectionTitle from '../ui/SectionTitle';
import BulletinNotices from './BulletinNotices';
import BulletinSummaries from './BulletinSummaries';
import Headline from './Headline';
import ProblemCard from './ProblemCard';
import RatingsCard from './RatingsCard';
import TravelAdvice from './TravelAdvice';

/** @param {{ bulletin: import('../../services/api/schema').SchemaBulletin }} props */
export default function BulletinContent({ bulletin }) {
  const { t } = useTranslation();
  const { localizeField } = useFormat();
  const { formatAbsoluteDate } = useRelativeTime();
  const headline = localizeField(bulletin, 'headline');
  const [firstDay] = bulletin.days;

  return (
    <>
      <BulletinNotices bulletin={bulletin} />
      {Boolean(headline) && <Headline text={headline} />}
      <RatingsCard key={bulletin.id} bulletin={bulletin} />
      <SectionTitle
        variant="title"
        title={t('bulletin.problems')}
        detail={firstDay && formatAbsoluteDate(firstDay.date)}
      />
      {bulletin.problems.map((problem, index) => (
        <ProblemCard key={index} problem={problem} number={index + 1} />
      ))}
      {bulletin.problems.length === 0 && (
        <Card>
          <AppText color="textSecondary">{t('bulletin.noProblems')}</AppText>
        </Card>
      )}
      <TravelAdvice bulletin={bulletin} />
      <BulletinSummaries bulletin={bulletin} />
    </>
  );
}
