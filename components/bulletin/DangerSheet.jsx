import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../assets/styles/tokens';
import { DANGER_LEVELS } from '../../domain/bulletin';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import SectionTitle from '../ui/SectionTitle';
import Sheet from '../ui/Sheet';
import DangerBadge from './DangerBadge';
import { getRatingName } from './dangerText';

/** Explains the rating of `band` on `day`, and lists the whole danger scale. */
export default function DangerSheet({ day, band, onClose }) {
  const { t } = useTranslation();
  const glossaryKey = day[band] ?? day[`${band}_reason`] ?? 'no_rating';
  return (
    <Sheet isVisible onClose={onClose}>
      <View style={styles.row}>
        <DangerBadge variant="large" rating={day[band]} />
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            {getRatingName(t, day, band)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`glossary.band.${band}`)}
          </AppText>
        </View>
      </View>
      <AppText variant="reading">{t(`glossary.danger.${glossaryKey}`)}</AppText>
      <SectionTitle title={t('glossary.dangerScale')} />
      {DANGER_LEVELS.map((level) => (
        <View key={level} accessible style={styles.row}>
          <DangerBadge rating={level} style={styles.scaleBadge} />
          <AppText color="textSecondary" style={styles.text}>
            <AppText variant="bodyBold">{t(`bulletin.danger.${level}`)}</AppText>
            {` · ${t(`glossary.dangerSummary.${level}`)}`}
          </AppText>
        </View>
      ))}
      <Button variant="tinted" title={t('glossary.dismiss')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1 },
  scaleBadge: { width: 42 },
});
