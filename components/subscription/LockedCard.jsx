import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { SPACING } from '../../assets/styles/tokens';
import useIsLargeText from '../../hooks/useIsLargeText';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import IconBadge from '../ui/IconBadge';

/** Replaces premium content and opens the Paywall. `features` is a list of { icon, label }. */
export default function LockedCard({ features, actionTitle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const openPaywall = () => navigation.navigate('Paywall');
  return (
    <Card style={styles.content}>
      {/* Screen readers use the button, so this larger touch target is not an element for them. */}
      <Pressable accessible={false} onPress={openPaywall} style={styles.content}>
        <View style={styles.row}>
          <IconBadge icon={faLock} />
          <AppText role="heading" variant="title" style={styles.text}>
            {t('paywall.locked')}
          </AppText>
        </View>
        {features.map(({ icon, label }) => (
          <View key={label} style={styles.row}>
            {!isLargeText && <Icon icon={icon} color="iconMuted" style={styles.featureIcon} />}
            <AppText variant="reading" style={styles.text}>
              {label}
            </AppText>
          </View>
        ))}
      </Pressable>
      <Button title={actionTitle} onPress={openPaywall} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  featureIcon: { width: 42, alignItems: 'center' },
  text: { flex: 1 },
});
