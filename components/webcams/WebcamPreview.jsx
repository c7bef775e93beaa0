import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { faVideoSlash } from '@fortawesome/free-solid-svg-icons/faVideoSlash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../assets/styles/tokens';
import { isObservationStale } from '../../domain/history';
import useRelativeTime from '../../hooks/useRelativeTime';
import StoredImage from '../photos/StoredImage';
import AppText from '../ui/AppText';
import Chip from '../ui/Chip';
import Icon from '../ui/Icon';

/** The latest image of `webcam` above its name and age. */
export default function WebcamPreview({ webcam, isThumbnail = false, imageStyle, captionStyle }) {
  const { t } = useTranslation();
  const { nowMs, formatTimeAndAge } = useRelativeTime();
  const image = webcam.images.at(-1);
  return (
    <View>
      <View style={[styles.frame, isThumbnail && styles.thumbnailFrame, imageStyle]}>
        {image ? (
          <StoredImage
            // A reused view would keep the previous image under the new time while it loads.
            key={image.url}
            url={isThumbnail ? image.thumbnail_url : image.url}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <Icon icon={faVideoSlash} size={28} color="iconMuted" />
        )}
        {image && isObservationStale(image.taken_at, nowMs) && (
          <Chip
            variant="dark"
            icon={faClockRotateLeft}
            label={t('webcams.notUpdating')}
            style={styles.chip}
          />
        )}
      </View>
      <View style={[styles.caption, captionStyle]}>
        <AppText variant="heading">{webcam.name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {image ? formatTimeAndAge(image.taken_at) : t('webcams.noImage')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    backgroundColor: COLORS.surfaceMuted,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumbnailFrame: { aspectRatio: 3 / 2 },
  chip: { position: 'absolute', top: 8, left: 8, maxWidth: '90%' },
  caption: { paddingTop: 9 },
});
