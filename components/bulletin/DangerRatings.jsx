import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, MIN_TOUCH_SIZE, SPACING } from '../../assets/styles/tokens';
import { BANDS } from '../../domain/cells';
import useIsLargeText from '../../hooks/useIsLargeText';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import DangerBadge from './DangerBadge';
import DangerSheet from './DangerSheet';
import { describeBandRating, getRatingName } from './dangerText';
import MountainBand from './MountainBand';

// Their names take several lines beside the mountain, which would stretch it.
const SEASONAL_REASONS = ['early_season', 'spring'];

const VARIANTS = {
  light: { labelColor: 'textSecondary', nameColor: 'text', borderColor: COLORS.border },
  dark: {
    labelColor: 'textSecondaryOnDark',
    nameColor: 'textOnDark',
    borderColor: COLORS.borderOnDark,
  },
};

/** The mountain with the three labelled ratings of `day`. Each band opens its explanation. */
export default function DangerRatings({ day, isOnDark = false }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [explainedBand, setExplainedBand] = useState(null);
  const { labelColor, nameColor, borderColor } = VARIANTS[isOnDark ? 'dark' : 'light'];
  const isSeasonal = BANDS.some((band) => SEASONAL_REASONS.includes(day[`${band}_reason`]));

  return (
    <View>
      {BANDS.map((band, index) => (
        <Touchable
          key={band}
          aria-label={describeBandRating(t, day, band)}
          accessibilityHint={t('glossary.openHint')}
          onPress={() => setExplainedBand(band)}
          style={styles.row}
        >
          {isLargeText || isSeasonal ? (
            <DangerBadge variant="large" rating={day[band]} isOnDark={isOnDark} />
          ) : (
            <MountainBand band={band} rating={day[band]} isOnDark={isOnDark} />
          )}
          <View style={[styles.text, index > 0 && styles.divider, { borderColor }]}>
            <AppText variant="label" color={labelColor}>
              {t(`terms.band.${band}`)}
            </AppText>
            <View style={styles.nameRow}>
              <AppText variant="heading" color={nameColor} style={styles.name}>
                {getRatingName(t, day, band)}
              </AppText>
              {!isLargeText && <Icon icon={faCircleInfo} size={13} color="iconMuted" />}
            </View>
          </View>
        </Touchable>
      ))}
      {explainedBand && (
        <DangerSheet day={day} band={explainedBand} onClose={() => setExplainedBand(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1, alignSelf: 'stretch', paddingVertical: 3, justifyContent: 'center' },
  divider: { borderTopWidth: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
