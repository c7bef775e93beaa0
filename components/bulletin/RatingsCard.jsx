import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, SPACING } from '../../assets/styles/tokens';
import { createUnratedDay, getDisplayedDay, hasExpired, isOutlookDay } from '../../domain/bulletin';
import useRelativeTime from '../../hooks/useRelativeTime';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import DangerRatings from './DangerRatings';
import DayTabs from './DayTabs';
import ValidityPeriod from './ValidityPeriod';

/** The ratings of each day of `bulletin`. The selection follows the date until the user taps a day. */
export default function RatingsCard({ bulletin }) {
  const { t } = useTranslation();
  const { nowMs, today, formatAbsoluteDate } = useRelativeTime();
  const [selectedDate, setSelectedDate] = useState(null);
  const { days } = bulletin;
  const day =
    days.find(({ date }) => date === selectedDate) ?? getDisplayedDay(bulletin, today) ?? days[0];

  function describeDay() {
    if (!day) return t('conditions.hero.noRating');
    const date = formatAbsoluteDate(day.date);
    if (day.date < today) return t('bulletin.day.past', { date });
    if (hasExpired(bulletin, nowMs)) return t('bulletin.day.expired', { date });
    return t(isOutlookDay(bulletin, day) ? 'bulletin.day.outlook' : 'bulletin.day.first', { date });
  }

  return (
    <Card style={styles.card}>
      <DayTabs days={days} selectedDate={day?.date} onSelect={setSelectedDate} />
      <AppText variant="label" color="accentText">
        {describeDay()}
      </AppText>
      <DangerRatings day={day ?? createUnratedDay(today)} />
      <View style={styles.footer}>
        <ValidityPeriod publication={bulletin} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  footer: { paddingTop: 10, borderTopWidth: 1, borderTopColor: COLORS.border },
});
