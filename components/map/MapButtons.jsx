import { faDownload } from '@fortawesome/free-solid-svg-icons/faDownload';
import { faLayerGroup } from '@fortawesome/free-solid-svg-icons/faLayerGroup';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { COLORS, MIN_TOUCH_SIZE, SHADOWS } from '../../assets/styles/tokens';
import { selectIs3d, setIs3d } from '../../store/mapPreferences';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import Sheet from '../ui/Sheet';
import Touchable from '../ui/Touchable';
import LayerOptions from './LayerOptions';
import SectorInView from './SectorInView';

export default function MapButtons() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const is3d = useSelector(selectIs3d);
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  return (
    <>
      <View style={styles.column}>
        <IconButton
          variant="floating"
          icon={faLayerGroup}
          label={t('map.layers.title')}
          onPress={() => setSheetName('layers')}
        />
        <Touchable
          role="switch"
          aria-label={t('map.view3d')}
          aria-checked={is3d}
          onPress={() => dispatch(setIs3d(!is3d))}
          style={[styles.toggle, is3d && styles.checkedToggle]}
        >
          <AppText variant="heading" color={is3d ? 'textOnDark' : 'text'} allowFontScaling={false}>
            3D
          </AppText>
        </Touchable>
        <IconButton
          variant="floating"
          icon={faDownload}
          label={t('map.download.title')}
          onPress={() => setSheetName('download')}
        />
      </View>
      <Sheet
        isVisible={sheetName === 'layers'}
        isBackdropClear
        title={t('map.layers.title')}
        onClose={closeSheet}
      >
        <LayerOptions />
      </Sheet>
      <Sheet
        isVisible={sheetName === 'download'}
        title={t('map.download.title')}
        onClose={closeSheet}
      >
        <SectorInView onNavigate={closeSheet} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  column: { gap: 10, pointerEvents: 'box-none' },
  toggle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: 16,
    backgroundColor: COLORS.surface,
    alignItems: 'center',
    justifyContent: 'center',
    ...SHADOWS.floating,
  },
  checkedToggle: { backgroundColor: COLORS.accent },
});
