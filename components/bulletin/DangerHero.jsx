import { faArrowRight } from '@fortawesome/free-solid-svg-icons/faArrowRight';
import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../assets/styles/tokens';
import { createUnratedDay, getDisplayedDay, hasExpired, isOutlookDay } from '../../domain/bulletin';
import { getDayOffset } from '../../domain/relativeTime';
import { getEpochMs } from '../../domain/time';
import useFormat from '../../hooks/useFormat';
import useRelativeTime from '../../hooks/useRelativeTime';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Gradient from '../ui/Gradient';
import Icon from '../ui/Icon';
import DangerRatings from './DangerRatings';
import Headline from './Headline';

/** Today's ratings of `bulletin`, or the next day's after an evening publication. */
export default function DangerHero({ bulletin }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localizeField } = useFormat();
  const { nowMs, today, formatDayAndDate, formatDayTime } = useRelativeTime();
  const ratedDay = getDisplayedDay(bulletin, today);
  const day = ratedDay ?? createUnratedDay(today);
  const dayOffset = getDayOffset(day.date, today);
  const isExpired = hasExpired(bulletin, nowMs);

  function getLabel() {
    if (!ratedDay) return t('conditions.hero.danger');
    if (isExpired) return t('conditions.hero.expired');
    return t(isOutlookDay(bulletin, day) ? 'conditions.hero.outlook' : 'conditions.hero.danger');
  }

  function getHeadline() {
    if (!ratedDay) return t('conditions.hero.noRating');
    return isOutlookDay(bulletin, day) ? '' : localizeField(bulletin, 'headline');
  }

  const headline = getHeadline();
  return (
    <Card variant="hero" style={styles.card}>
      <Gradient color={COLORS.surfaceDarkRaised} />
      {isExpired && (
        <HeroNotice
          icon={faTriangleExclamation}
          title={t('bulletin.expired.title')}
          message={t('bulletin.expired.message', { time: formatDayTime(bulletin.valid_until) })}
        />
      )}
      {dayOffset > 0 && (
        <HeroNotice
          icon={faCalendarDay}
          title={t(dayOffset === 1 ? 'conditions.hero.forTomorrow' : 'conditions.hero.forLaterDay')}
        />
      )}
      <View style={styles.header}>
        <AppText role="heading" variant="label" color="accentOnDark">
          {`${getLabel()} · ${formatDayAndDate(day.date)}`}
        </AppText>
        {Boolean(headline) && <Headline text={headline} color="textOnDark" bodyLineCount={4} />}
      </View>
      <DangerRatings day={day} isOnDark />
      <UpdateTimes bulletin={bulletin} />
      <Button
        variant="primaryOnDark"
        title={t('conditions.hero.readBulletin')}
        trailingIcon={faArrowRight}
        onPress={() => navigation.navigate('Bulletin')}
      />
    </Card>
  );
}

function HeroNotice({ icon, title, message }) {
  return (
    <View accessible role="alert" style={styles.notice}>
      <Icon icon={icon} size={20} />
      <View style={styles.noticeText}>
        <AppText variant="heading">{title}</AppText>
        {Boolean(message) && <AppText variant="caption">{message}</AppText>}
      </View>
    </View>
  );
}

function UpdateTimes({ bulletin }) {
  const { t } = useTranslation();
  const { nowMs, formatDayTime, formatTimestamp } = useRelativeTime();
  const lines = [t('bulletin.issued', { time: formatTimestamp(bulletin.issued_at) })];
  if (bulletin.next_update_at) {
    const isOverdue = nowMs > getEpochMs(bulletin.next_update_at);
    const time = formatDayTime(bulletin.next_update_at);
    lines.push(t(isOverdue ? 'bulletin.updateOverdue' : 'bulletin.nextUpdate', { time }));
  }
  return (
    <View accessible>
      {lines.map((line) => (
        <AppText key={line} variant="caption" color="textSecondaryOnDark">
          {line}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, overflow: 'hidden' },
  header: { gap: 5 },
  notice: {
    marginBottom: 2,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 10,
    borderRadius: 16,
    backgroundColor: COLORS.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  noticeText: { flex: 1 },
});
