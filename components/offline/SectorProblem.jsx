import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { COLORS, RADII } from '../../assets/styles/tokens';
import { selectSectorDownload } from '../../store/downloads/selectors';
import AppText from '../ui/AppText';
import Button from '../ui/Button';

/** The cause and the remedy of a failed download or a damaged sector. */
export default function SectorProblem({ sector, onRetry }) {
  const { t } = useTranslation();
  const { status, failureReason, isUsable, isQueued } = useSelector((state) =>
    selectSectorDownload(state, sector.id),
  );
  const remedy = status === 'damaged' ? 'repair' : 'retry';
  const sentences = [
    status === 'damaged' && t('offline.damagedMessage'),
    isQueued && t('offline.repairQueued'),
    failureReason && t(`offline.failure.${failureReason}`),
    isUsable && t('offline.savedVersionWorks'),
  ];
  return (
    <View style={styles.problem}>
      <AppText variant="caption">{sentences.filter(Boolean).join(' ')}</AppText>
      {!isQueued && (
        <Button
          title={t(`offline.remedy.${remedy}`)}
          aria-label={t(`offline.actionLabel.${remedy}`, { name: sector.name })}
          onPress={onRetry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  problem: {
    padding: 12,
    gap: 10,
    borderRadius: RADII.thumbnail,
    backgroundColor: COLORS.background,
  },
});
