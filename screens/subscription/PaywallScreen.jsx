import { faChartLine } from '@fortawesome/free-solid-svg-icons/faChartLine';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faLocationCrosshairs } from '@fortawesome/free-solid-svg-icons/faLocationCrosshairs';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { faVideo } from '@fortawesome/free-solid-svg-icons/faVideo';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import heroImage from '../../assets/images/mountains-day.webp';
import { SPACING } from '../../assets/styles/tokens';
import Checkout from '../../components/subscription/Checkout';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import DarkHeroPage from '../../components/ui/DarkHeroPage';
import FeatureRow from '../../components/ui/FeatureRow';
import FocusedStatusBar from '../../components/ui/FocusedStatusBar';
import IconButton from '../../components/ui/IconButton';
import Notice from '../../components/ui/Notice';
import useResourceData from '../../hooks/useResourceData';
import useSubscriptionStatusText from '../../hooks/useSubscriptionStatusText';
import { selectHasPremiumAccess } from '../../store/entitlement';

export default function PaywallScreen({ navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasAccess = useSelector(selectHasPremiumAccess);
  const statusText = useSubscriptionStatusText();
  const routeCount = useResourceData('routes')?.routes.length ?? 0;

  return (
    <View style={styles.screen}>
      <FocusedStatusBar contentStyle="light" />
      <DarkHeroPage image={heroImage} label={t('paywall.productName')} title={t('paywall.title')}>
        <FeatureRow icon={faRoute} text={t('paywall.benefits.routes', { count: routeCount })} />
        <FeatureRow icon={faLocationCrosshairs} text={t('paywall.benefits.position')} />
        <FeatureRow icon={faVideo} text={t('paywall.benefits.webcams')} />
        <FeatureRow icon={faChartLine} text={t('paywall.benefits.stations')} />
        {hasAccess ? (
          <Notice icon={faCircleCheck} title={t('paywall.subscribed')} message={statusText} />
        ) : (
          <Checkout />
        )}
        <View>
          <AppText variant="caption" color="textSecondaryOnDark" style={styles.finePrint}>
            {t('paywall.finePrint')}
          </AppText>
          <View style={styles.legalLinks}>
            <Button
              variant="textOnDark"
              title={t('settings.terms.title')}
              onPress={() => navigation.navigate('Terms')}
            />
            <Button
              variant="textOnDark"
              title={t('settings.privacy.title')}
              onPress={() => navigation.navigate('Privacy')}
            />
          </View>
        </View>
      </DarkHeroPage>
      <IconButton
        variant="floatingRound"
        icon={faXmark}
        label={t('common.close')}
        onPress={() => navigation.goBack()}
        style={[styles.closeButton, { top: insets.top + 8 }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  finePrint: { textAlign: 'center' },
  legalLinks: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  closeButton: { position: 'absolute', right: SPACING.page },
});
