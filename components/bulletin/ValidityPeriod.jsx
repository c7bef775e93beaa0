import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { hasExpired } from '../../domain/bulletin';
import useRelativeTime from '../../hooks/useRelativeTime';
import AppText from '../ui/AppText';

/** The issue and expiry times of `publication`, a bulletin or an alpine forecast. */
export default function ValidityPeriod({ publication }) {
  const { t } = useTranslation();
  const { nowMs, formatTimestamp } = useRelativeTime();
  const endKey = hasExpired(publication, nowMs) ? 'bulletin.expiredAt' : 'bulletin.validUntil';
  return (
    <View accessible>
      <AppText variant="caption" color="textSecondary">
        {t('bulletin.issued', { time: formatTimestamp(publication.issued_at) })}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t(endKey, { time: formatTimestamp(publication.valid_until) })}
      </AppText>
    </View>
  );
}
