import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACING } from '../../assets/styles/tokens';
import useFormat from '../../hooks/useFormat';
import useIsLargeText from '../../hooks/useIsLargeText';
import { selectToday } from '../../store/calendar';
import AppText from '../ui/AppText';
import Chip from '../ui/Chip';
import IconBadge from '../ui/IconBadge';
import { getSkyIcon } from './skyGraphics';
import { getPeriodName, getPrecipitationStats } from './weatherText';

export default function PeriodRow({ period }) {
  const { t } = useTranslation();
  const formatters = useFormat();
  const { formatCalendarDate, formatTemperature, localizeField } = formatters;
  const today = useSelector(selectToday);
  const isLargeText = useIsLargeText();
  const precipitationStats = getPrecipitationStats(t, formatters, period);

  return (
    <View accessible style={styles.row}>
      {!isLargeText && <IconBadge icon={getSkyIcon(period)} />}
      <View style={styles.content}>
        <View style={styles.header}>
          <AppText variant="bodyBold" style={styles.name}>
            {getPeriodName(t, formatCalendarDate, period, today)}
          </AppText>
          <AppText variant="heading">{formatTemperature(period.temp_c)}</AppText>
        </View>
        <AppText variant="caption" color="textSecondary">
          {localizeField(period, 'text')}
        </AppText>
        {precipitationStats.length > 0 && (
          <View style={styles.chips}>
            {precipitationStats.map(({ label, value }) => (
              <Chip key={label} variant="accent" label={`${label} ${value}`} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11, flexDirection: 'row', gap: SPACING.gap },
  content: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
  chips: { marginTop: 6, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
