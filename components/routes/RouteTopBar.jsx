import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { RADII, SPACING } from '../../assets/styles/tokens';
import useFormat from '../../hooks/useFormat';
import { selectSavedRouteIds, toggleSavedRoute } from '../../store/savedRoutes';
import FocusedStatusBar from '../ui/FocusedStatusBar';
import Header from '../ui/Header';
import IconButton from '../ui/IconButton';

/** Back and Save: floating over the picture, and in the app's header once it has scrolled away. */
export default function RouteTopBar({ route, isOverPicture }) {
  const { t } = useTranslation();
  const { localizeField } = useFormat();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const goBack = () => navigation.goBack();

  if (!isOverPicture) {
    return (
      <View style={styles.bar}>
        <FocusedStatusBar contentStyle="light" />
        <Header
          title={localizeField(route, 'name')}
          onBack={goBack}
          action={<SaveButton routeId={route.id} unsavedVariant="onDark" />}
        />
      </View>
    );
  }
  return (
    <View style={[styles.bar, styles.floatingBar, { top: insets.top + 4 }]}>
      <FocusedStatusBar contentStyle="dark" />
      <IconButton
        variant="floatingRound"
        icon={faChevronLeft}
        label={t('common.back')}
        onPress={goBack}
      />
      <SaveButton routeId={route.id} unsavedVariant="floatingRound" />
    </View>
  );
}

function SaveButton({ routeId, unsavedVariant }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isSaved = useSelector(selectSavedRouteIds).includes(routeId);
  return (
    <IconButton
      variant={isSaved ? 'primary' : unsavedVariant}
      icon={faBookmark}
      label={t(isSaved ? 'routes.unsave' : 'routes.save')}
      onPress={() => dispatch(toggleSavedRoute(routeId))}
      style={styles.saveButton}
    />
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', zIndex: 1, top: 0, left: 0, right: 0 },
  floatingBar: {
    paddingHorizontal: SPACING.gap,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  saveButton: { borderRadius: RADII.full },
});
