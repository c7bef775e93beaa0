import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { COLORS } from '../../assets/styles/tokens';
import useFormat from '../../hooks/useFormat';
import useServices from '../../hooks/useServices';
import { selectIsForeground } from '../../store/device';
import { selectActiveSectorId, selectStoredBytes } from '../../store/downloads/selectors';
import AppText from '../ui/AppText';
import Card from '../ui/Card';

export default function StorageCard() {
  const { t } = useTranslation();
  const { formatBytes } = useFormat();
  const { files } = useServices();
  // Selected as text, so that a progress event renders the card only if the text changes.
  const usedSize = useSelector((state) => formatBytes(selectStoredBytes(state)));
  const isTransferring = useSelector((state) => selectActiveSectorId(state) !== null);
  const isForeground = useSelector(selectIsForeground);
  const [freeSize, setFreeSize] = useState(null);

  useEffect(() => {
    files.getFreeBytes().then((freeBytes) => setFreeSize(formatBytes(freeBytes)));
  }, [files, formatBytes, usedSize, isForeground]);

  return (
    <Card accessible variant="hero" style={styles.card}>
      <AppText variant="title" color="textOnDark" style={styles.title}>
        {t('offline.intro.title')}
      </AppText>
      <AppText color="textOnDark">
        {t(isTransferring ? 'offline.intro.keepOpen' : 'offline.intro.message')}
      </AppText>
      <AppText variant="captionBold" color="textOnDark" style={styles.usage}>
        {t('offline.intro.used', { size: usedSize })}
        {freeSize && ` · ${t('offline.intro.free', { size: freeSize })}`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, backgroundColor: COLORS.accent },
  title: { fontSize: 28, lineHeight: 33 },
  usage: { marginTop: 10 },
});
