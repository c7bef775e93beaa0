import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useDispatch } from 'react-redux';

import { showToast } from '../components/ui/ToastHost';
import { purchaseSubscription, restoreSubscription } from '../store/entitlement';

/**
 * Runs purchases and restores, and closes the screen after a successful one.
 * `problem` is null, 'notFound', 'purchaseFailed' or 'storeUnavailable'.
 */
export default function useCheckout() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState(null);

  async function runTransaction(thunk, failureOutcome) {
    setIsBusy(true);
    setProblem(null);
    const outcome = await dispatch(thunk).catch(() => failureOutcome);
    setIsBusy(false);
    if (outcome === 'purchased' || outcome === 'restored') {
      showToast(t(`paywall.outcome.${outcome}`));
      if (navigation.isFocused()) navigation.goBack();
    } else if (outcome !== 'cancelled') {
      setProblem(outcome);
      AccessibilityInfo.announceForAccessibility(t(`paywall.problem.${outcome}.title`));
    }
  }

  return {
    isBusy,
    problem,
    purchaseProduct: (productId) =>
      runTransaction(purchaseSubscription(productId), 'purchaseFailed'),
    restorePurchase: () => runTransaction(restoreSubscription(), 'storeUnavailable'),
  };
}
