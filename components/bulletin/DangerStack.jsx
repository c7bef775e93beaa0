import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BANDS } from '../../domain/cells';
import DangerBadge from './DangerBadge';
import { describeDayRatings } from './dangerText';

const BAND_WIDTHS = { alpine: 22, treeline: 35, below: 48 };

/** The three ratings of `day` as a small stepped pyramid. */
export default function DangerStack({ day, isOnDark }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={describeDayRatings(t, day)} style={styles.stack}>
      {BANDS.map((band) => (
        <DangerBadge
          key={band}
          variant="small"
          rating={day[band]}
          isOnDark={isOnDark}
          style={{ width: BAND_WIDTHS[band] }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { alignItems: 'center', gap: 1.5 },
});
