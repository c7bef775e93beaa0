import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import appConfig from '../../app.json';
import logoImage from '../../assets/images/splash.png';
import AttributionList from '../../components/settings/AttributionList';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import ListCard from '../../components/ui/ListCard';
import ListRow from '../../components/ui/ListRow';
import Screen from '../../components/ui/Screen';
import ScrollPage from '../../components/ui/ScrollPage';
import SectionTitle from '../../components/ui/SectionTitle';

export default function AboutScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.about.title')}>
      <ScrollPage>
        <Card variant="hero" style={styles.identity}>
          <Image source={logoImage} style={styles.logo} />
          <AppText variant="display" color="textOnDark">
            {t('common.appName')}
          </AppText>
          <AppText color="textSecondaryOnDark">
            {t('settings.about.version', { version: appConfig.expo.version })}
          </AppText>
        </Card>
        <ListCard>
          <ListRow
            icon={faFileLines}
            title={t('settings.terms.title')}
            onPress={() => navigation.navigate('Terms')}
          />
          <ListRow
            icon={faShieldHalved}
            title={t('settings.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </ListCard>
        <SectionTitle title={t('settings.about.sources')} />
        <AttributionList />
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  logo: { width: 180, height: 80 },
});
