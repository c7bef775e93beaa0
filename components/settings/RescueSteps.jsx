import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../assets/styles/tokens';
import AppText from '../ui/AppText';
import ListCard from '../ui/ListCard';

export default function RescueSteps() {
  const { t } = useTranslation();
  return (
    <ListCard>
      {t('emergency.rescue.steps', { returnObjects: true }).map(({ title, text }, index) => (
        <View key={title} accessible style={styles.step}>
          <AppText variant="title" color="accent" style={styles.number}>
            {index + 1}
          </AppText>
          <View style={styles.text}>
            <AppText variant="heading">{title}</AppText>
            <AppText variant="reading">{text}</AppText>
          </View>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  step: { paddingVertical: SPACING.gap, flexDirection: 'row', gap: SPACING.gap },
  number: { minWidth: 20, marginTop: -2, textAlign: 'center' },
  text: { flex: 1 },
});
