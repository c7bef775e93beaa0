import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../assets/styles/tokens';
import useFormat from '../../hooks/useFormat';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

const MONTHS_PER_YEAR = 12;

export default function PlanOption({ product, isSelected, onSelect }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      {isSelected ? (
        <Icon icon={faCircleCheck} size={20} color="accentOnDark" />
      ) : (
        <View style={styles.emptyMark} />
      )}
      <View style={styles.details}>
        <View style={styles.description}>
          <AppText variant="heading" color="textOnDark">
            {t(`paywall.plan.${product.period}`)}
          </AppText>
          <AppText variant="title" color="textOnDark">
            {formatPrice(product.price, product.currency)}
          </AppText>
        </View>
        <AppText variant="caption" color="textSecondaryOnDark">
          {t(`paywall.billing.${product.period}`, {
            monthlyPrice: formatPrice(product.price / MONTHS_PER_YEAR, product.currency),
          })}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    paddingHorizontal: SPACING.page,
    paddingVertical: 8,
    borderWidth: 2,
    borderColor: COLORS.borderOnDark,
    borderRadius: RADII.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  selectedOption: { borderColor: COLORS.accentOnDark, backgroundColor: COLORS.surfaceDarkRaised },
  emptyMark: {
    width: 20,
    height: 20,
    borderWidth: 2,
    borderColor: COLORS.iconMuted,
    borderRadius: RADII.full,
  },
  details: { flex: 1 },
  description: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
});
