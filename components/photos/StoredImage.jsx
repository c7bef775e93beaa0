import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { COLORS } from '../../assets/styles/tokens';
import { getFileKey, getStoredPath } from '../../domain/downloads';
import useServices from '../../hooks/useServices';
import { selectIsOnline, selectNowMs } from '../../store/device';
import { selectAreDownloadsRestored, selectIsFileStored } from '../../store/downloads/selectors';
import { verifyStoredFile } from '../../store/downloads/thunks';
import ImagePlaceholder from './ImagePlaceholder';

// Changes on reconnect and every minute while online: the times at which a failed image reloads.
const selectRetryKey = (state) => (selectIsOnline(state) ? selectNowMs(state) : null);

/**
 * An image of the API, read from the phone if a downloaded sector holds it. `url` is
 * `/files/{key}`; any other value, or an error, gives `fallback`. Other props go to expo-image.
 */
export default function StoredImage({
  url,
  style,
  fallback = <ImagePlaceholder style={style} />,
  onError,
  ...imageProps
}) {
  const { api, files } = useServices();
  const dispatch = useDispatch();
  const key = getFileKey(url);
  const areDownloadsRestored = useSelector(selectAreDownloadsRestored);
  const isStored = useSelector((state) => selectIsFileStored(state, key));
  const retryKey = useSelector(selectRetryKey);
  const [failedAttempt, setFailedAttempt] = useState(null);

  if (!areDownloadsRestored) return <View style={[styles.pending, style]} />;
  if (key === null) return fallback;

  const uri = isStored ? files.getUri(getStoredPath(key)) : api.resolveUrl(url);
  if (failedAttempt?.uri === uri && failedAttempt.retryKey === retryKey) return fallback;

  function handleError(event) {
    setFailedAttempt({ uri, retryKey });
    if (isStored) dispatch(verifyStoredFile(key));
    onError?.(event);
  }

  return (
    <Image
      source={{ uri }}
      cachePolicy={isStored ? 'memory' : 'memory-disk'}
      onError={handleError}
      style={style}
      {...imageProps}
    />
  );
}

const styles = StyleSheet.create({
  pending: { backgroundColor: COLORS.surfaceMuted },
});
