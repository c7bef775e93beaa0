import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Screen from '../ui/Screen';
import ScrollPage from '../ui/ScrollPage';

/** Shows the `title` and `sections` under `translationKey`. */
export default function LegalPage({ translationKey }) {
  const { t } = useTranslation();
  return (
    <Screen title={t(`${translationKey}.title`)}>
      <ScrollPage>
        {t(`${translationKey}.sections`, { returnObjects: true }).map(({ title, text }) => (
          <Card key={title} style={styles.section}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText variant="reading" color="textSecondary">
              {text}
            </AppText>
          </Card>
        ))}
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: 4 },
});
