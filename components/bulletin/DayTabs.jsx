import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../../assets/styles/tokens';
import { BANDS } from '../../domain/cells';
import useIsLargeText from '../../hooks/useIsLargeText';
import useRelativeTime from '../../hooks/useRelativeTime';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';
import DangerBadge from './DangerBadge';
import { describeDayRatings } from './dangerText';

export default function DayTabs({ days, selectedDate, onSelect }) {
  const { t } = useTranslation();
  const { formatDayName } = useRelativeTime();
  const isLargeText = useIsLargeText();
  return (
    <View role="tablist" style={[styles.tabs, !isLargeText && styles.tabsInRow]}>
      {days.map((day) => {
        const name = formatDayName(day.date);
        const isSelected = day.date === selectedDate;
        return (
          <Touchable
            key={day.date}
            role="tab"
            aria-label={`${name}. ${describeDayRatings(t, day)}`}
            aria-selected={isSelected}
            onPress={() => onSelect(day.date)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText variant="captionBold">{name}</AppText>
            <View style={styles.badges}>
              {BANDS.map((band) => (
                <DangerBadge key={band} rating={day[band]} style={styles.badge} />
              ))}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { gap: 6 },
  tabsInRow: { flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minWidth: '29%',
    paddingHorizontal: 8,
    paddingVertical: 7,
    gap: 3,
    borderWidth: 1.5,
    borderColor: COLORS.border,
    borderRadius: RADII.thumbnail,
  },
  selectedTab: { borderColor: COLORS.accent, backgroundColor: COLORS.accentBackground },
  badges: { flexDirection: 'row', gap: 3 },
  badge: { flexGrow: 1, minWidth: 14 },
});
