import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../assets/styles/tokens';
import AppText from './AppText';
import Icon from './Icon';
import IconBadge from './IconBadge';
import Touchable from './Touchable';

/** A row of a ListCard. With `onPress` and no `trailing` element it ends in a chevron. */
export default function ListRow({
  icon,
  leading,
  title,
  titleVariant = 'bodyBold',
  subtitle,
  trailing,
  ...containerProps
}) {
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;
  return (
    <Container style={styles.row} {...containerProps}>
      {icon ? <IconBadge icon={icon} /> : leading}
      <View style={styles.text}>
        <AppText variant={titleVariant}>{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? (isPressable && <Icon icon={faChevronRight} size={13} color="iconMuted" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 9,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  text: { flex: 1 },
});
