import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

const VARIANTS = {
  warning: {
    cardVariant: 'dark',
    iconSize: 26,
    titleVariant: 'title',
    titleColor: 'textOnDark',
    messageColor: 'textSecondaryOnDark',
  },
  info: {
    cardVariant: 'tinted',
    iconSize: 18,
    titleVariant: 'bodyBold',
    titleColor: 'accentText',
    messageColor: 'text',
  },
};

export default function Notice({ variant = 'info', icon, title, message, onPress }) {
  const { cardVariant, iconSize, titleVariant, titleColor, messageColor } = VARIANTS[variant];
  return (
    <Card accessible variant={cardVariant} onPress={onPress} style={styles.card}>
      <Icon icon={icon} size={iconSize} color={titleColor} />
      <View style={styles.text}>
        <AppText variant={titleVariant} color={titleColor}>
          {title}
        </AppText>
        {Boolean(message) && <AppText color={messageColor}>{message}</AppText>}
      </View>
      {onPress && <Icon icon={faChevronRight} size={13} color={titleColor} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1, gap: 2 },
});
