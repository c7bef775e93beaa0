import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { COLORS, MIN_TOUCH_SIZE, SPACING } from '../../assets/styles/tokens';
import useFormat from '../../hooks/useFormat';
import useRelativeTime from '../../hooks/useRelativeTime';
import { selectIsOnline } from '../../store/device';
import { selectCacheStatus } from '../../store/resources/selectors';
import { refreshResources } from '../../store/resources/thunks';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

/** States when the named resources were saved, unless the server has just confirmed all of them. */
export default function SavedAtBanner({ resourceNames }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { formatInstantDate } = useRelativeTime();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const { savedAt, isLoading } = useSelector(
    (state) => selectCacheStatus(state, resourceNames),
    shallowEqual,
  );
  if (savedAt === null) return null;

  const savedAtText = t('common.savedAt', {
    time: formatTime(savedAt),
    date: formatInstantDate(savedAt),
  });
  return (
    <View style={styles.banner}>
      <Icon icon={faClockRotateLeft} size={13} />
      <AppText variant="captionBold" maxFontSizeMultiplier={1.4} style={styles.message}>
        {isOnline ? savedAtText : `${t('common.offline')} · ${savedAtText}`}
      </AppText>
      <Touchable
        aria-label={t('common.retry')}
        disabled={isLoading}
        onPress={() => dispatch(refreshResources(resourceNames))}
        style={styles.retry}
      >
        {isLoading ? (
          <ActivityIndicator color={COLORS.accentText} />
        ) : (
          <AppText variant="captionBold" color="accentText" maxFontSizeMultiplier={1.4}>
            {t('common.retry')}
          </AppText>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingLeft: SPACING.page,
    backgroundColor: COLORS.surfaceMuted,
    flexDirection: 'row',
    alignItems: 'center',
  },
  message: { flex: 1, marginLeft: 10, paddingVertical: 4 },
  retry: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.page, justifyContent: 'center' },
});
