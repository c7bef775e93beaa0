import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '../../assets/styles/tokens';
import { formatGpxTrack, getGpxFileName } from '../../domain/gpx';
import useFormat from '../../hooks/useFormat';
import useServices from '../../hooks/useServices';
import useShowOnMap from '../../hooks/useShowOnMap';
import Button from '../ui/Button';
import { showToast } from '../ui/ToastHost';

export default function RouteActionBar({ route, isUnlocked }) {
  const { t } = useTranslation();
  const { localizeField } = useFormat();
  const { sharing } = useServices();
  const insets = useSafeAreaInsets();
  const showOnMap = useShowOnMap();

  function shareGpxFile() {
    const name = localizeField(route, 'name');
    sharing
      .shareFile({
        fileName: getGpxFileName(name),
        text: formatGpxTrack(name, route.geometry.coordinates),
        mimeType: 'application/gpx+xml',
        uniformTypeIdentifier: 'com.topografix.gpx',
      })
      .catch(() => showToast(t('routes.exportFailed')));
  }

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 10) }]}>
      <Button
        variant={isUnlocked ? 'primary' : 'outline'}
        icon={faMap}
        title={t('common.showOnMap')}
        onPress={() => showOnMap({ routeId: route.id })}
        style={styles.mapButton}
      />
      {isUnlocked && (
        <Button
          variant="outline"
          icon={faShareNodes}
          title="GPX"
          aria-label={t('routes.exportGpx')}
          onPress={shareGpxFile}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: SPACING.page,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
    backgroundColor: COLORS.surface,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 10,
  },
  mapButton: { flexGrow: 1, maxWidth: '100%' },
});
