import { faPause } from '@fortawesome/free-solid-svg-icons/faPause';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../assets/styles/tokens';
import useServices from '../../hooks/useServices';
import useWebcamPlayback from '../../hooks/useWebcamPlayback';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import FrameSlider from './FrameSlider';
import WebcamFrame from './WebcamFrame';

/** The image, slider and playback of a `history` that has at least one frame. */
export default function WebcamPlayer({ webcam, history }) {
  const { t } = useTranslation();
  const { frame, visibleFrame, isPlaying, selectFrame, togglePlayback, handleDisplay } =
    useWebcamPlayback(history.records);
  const { api } = useServices();

  // Mobile data is spent on the history only once the user leaves the latest frame.
  const isBrowsing = frame !== history.records.at(-1);
  useEffect(() => {
    if (!isBrowsing) return;
    const urls = webcam.images.map(({ url }) => api.resolveUrl(url));
    Image.prefetch(urls, 'disk');
  }, [api, webcam.images, isBrowsing]);

  return (
    <>
      <WebcamFrame
        name={webcam.name}
        frame={frame}
        visibleFrame={visibleFrame}
        onDisplay={handleDisplay}
      />
      <Card style={styles.controls}>
        <IconButton
          variant="primary"
          icon={isPlaying ? faPause : faPlay}
          label={t(isPlaying ? 'webcams.pause' : 'webcams.play')}
          disabled={history.records.length < 2}
          onPress={togglePlayback}
          style={styles.playButton}
        />
        <FrameSlider history={history} frame={frame} onSelect={selectFrame} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingRight: 18, paddingBottom: 10, flexDirection: 'row', gap: SPACING.page },
  playButton: { borderRadius: RADII.full },
});
