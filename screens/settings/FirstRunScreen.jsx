import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faGraduationCap } from '@fortawesome/free-solid-svg-icons/faGraduationCap';
import { faSignal } from '@fortawesome/free-solid-svg-icons/faSignal';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import heroImage from '../../assets/images/mountains-dawn.webp';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import DarkHeroPage from '../../components/ui/DarkHeroPage';
import FeatureRow from '../../components/ui/FeatureRow';
import { getOtherLanguage } from '../../domain/language';
import { acceptNotice, selectLanguage, setLanguage } from '../../store/settings';

const TOPIC_ICONS = { training: faGraduationCap, judgment: faEye, signal: faSignal };

export default function FirstRunScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const otherLanguage = getOtherLanguage(useSelector(selectLanguage));
  return (
    <DarkHeroPage
      image={heroImage}
      label={t('settings.firstRun.label')}
      title={t('settings.firstRun.title')}
    >
      <StatusBar style="light" />
      <View style={styles.topics}>
        <AppText variant="reading" color="textOnDark">
          {t('settings.firstRun.notice')}
        </AppText>
        {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
          <FeatureRow
            key={topic}
            icon={icon}
            title={t(`settings.firstRun.${topic}.title`)}
            text={t(`settings.firstRun.${topic}.text`)}
          />
        ))}
      </View>
      <View>
        <Button
          variant="primaryOnDark"
          title={t('settings.firstRun.accept')}
          onPress={() => dispatch(acceptNotice())}
        />
        <Button
          variant="textOnDark"
          title={t(`settings.languageName.${otherLanguage}`)}
          onPress={() => dispatch(setLanguage(otherLanguage))}
        />
      </View>
    </DarkHeroPage>
  );
}

const styles = StyleSheet.create({
  topics: { flexGrow: 1, paddingBottom: 8, gap: 20 },
});
