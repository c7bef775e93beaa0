import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getSubscriptionStatus } from '../domain/entitlement';
import { selectNowMs } from '../store/device';
import { selectEntitlement } from '../store/entitlement';
import useFormat from './useFormat';

export default function useSubscriptionStatusText() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const entitlement = useSelector(selectEntitlement);
  const status = useSelector((state) => getSubscriptionStatus(entitlement, selectNowMs(state)));
  return t(`paywall.status.${status}`, {
    date: entitlement.expires_at && formatDate(entitlement.expires_at, 'long'),
  });
}
