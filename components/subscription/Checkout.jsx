import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '../../assets/styles/tokens';
import useCheckout from '../../hooks/useCheckout';
import useProducts from '../../hooks/useProducts';
import Button from '../ui/Button';
import Notice from '../ui/Notice';
import PlanOption from './PlanOption';

/** The plans with Subscribe and Restore. */
export default function Checkout() {
  const { t } = useTranslation();
  const { status, products, reloadProducts } = useProducts();
  const { isBusy, problem, purchaseProduct, restorePurchase } = useCheckout();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const visibleProblem = problem ?? (status === 'unavailable' ? 'storeUnavailable' : null);

  return (
    <View style={styles.checkout}>
      {status === 'loading' && (
        <View accessible role="progressbar" aria-label={t('common.loading')}>
          <ActivityIndicator color={COLORS.accentOnDark} style={styles.placeholder} />
        </View>
      )}
      {products.map((product, index) => (
        <PlanOption
          key={product.id}
          product={product}
          isSelected={index === selectedIndex}
          onSelect={() => setSelectedIndex(index)}
        />
      ))}
      {visibleProblem && (
        <Notice
          icon={faCircleInfo}
          title={t(`paywall.problem.${visibleProblem}.title`)}
          message={t(`paywall.problem.${visibleProblem}.message`)}
        />
      )}
      <View style={styles.actions}>
        {status === 'unavailable' ? (
          <Button variant="primaryOnDark" title={t('common.retry')} onPress={reloadProducts} />
        ) : (
          <Button
            variant="primaryOnDark"
            title={t('paywall.subscribe')}
            disabled={status === 'loading'}
            isLoading={isBusy}
            onPress={() => purchaseProduct(products[selectedIndex].id)}
          />
        )}
        <Button
          variant="textOnDark"
          title={t('paywall.restore')}
          disabled={isBusy}
          onPress={restorePurchase}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  checkout: { marginTop: 8, gap: 10 },
  placeholder: { height: 142, borderRadius: RADII.card, backgroundColor: COLORS.surfaceDarkRaised },
  actions: { marginTop: 4 },
});
