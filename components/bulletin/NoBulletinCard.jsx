import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ILLUSTRATIONS } from '../../assets/illustrations';
import useFormat from '../../hooks/useFormat';
import LineIllustration from '../conditions/LineIllustration';
import AppText from '../ui/AppText';
import Card from '../ui/Card';

/** Replaces the ratings when `status` is 'seasonEnded' or 'absent'. `lastBulletin` can be null. */
export default function NoBulletinCard({ status, lastBulletin }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const illustration = status === 'seasonEnded' ? ILLUSTRATIONS.summer : ILLUSTRATIONS.winter;
  return (
    <Card variant="hero" style={styles.card}>
      <LineIllustration paths={illustration} width={168} color="accentOnDark" />
      <AppText role="heading" variant="title" color="textOnDark" style={styles.text}>
        {t(`bulletin.${status}.title`)}
      </AppText>
      {lastBulletin && (
        <AppText variant="bodyBold" color="textOnDark" style={styles.text}>
          {t('bulletin.seasonEnded.lastIssue', {
            date: formatDate(lastBulletin.issued_at, 'long'),
          })}
        </AppText>
      )}
      <AppText color="textSecondaryOnDark" style={styles.text}>
        {t(`bulletin.${status}.message`)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 24, alignItems: 'center', gap: 6 },
  text: { textAlign: 'center' },
});
