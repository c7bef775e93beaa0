import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import bannerImage from '../../assets/images/mountains-day.webp';
import useSubscriptionStatusText from '../../hooks/useSubscriptionStatusText';
import { selectHasPremiumAccess } from '../../store/entitlement';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Gradient from '../ui/Gradient';

export default function SubscriptionBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasAccess = useSelector(selectHasPremiumAccess);
  const statusText = useSubscriptionStatusText();
  return (
    <Card variant="dark" onPress={() => navigation.navigate('Paywall')} style={styles.card}>
      <Image source={bannerImage} style={StyleSheet.absoluteFill} />
      <Gradient endOffset={0.8} endOpacity={0.92} />
      <AppText variant="label" color="accentOnDark">
        {t('settings.subscription')}
      </AppText>
      <AppText variant="display" color="textOnDark">
        {t('paywall.productName')}
      </AppText>
      <AppText color="textOnDark">{hasAccess ? statusText : t('paywall.title')}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 18, paddingTop: 96, overflow: 'hidden' },
});
