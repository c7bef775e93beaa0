import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { SPACING } from '../../assets/styles/tokens';
import useIsLargeText from '../../hooks/useIsLargeText';
import { selectSavedSector } from '../../store/downloads/selectors';
import { cancelDownload } from '../../store/downloads/thunks';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import Touchable from '../ui/Touchable';
import { CARD_ACTIONS, CARD_STATES, selectCardStateName } from './cardStates';
import SectorDetails from './SectorDetails';
import SectorProblem from './SectorProblem';
import SectorThumbnail from './SectorThumbnail';

/** `onOpenSheet` receives the `initialView` of SectorSheet. */
export default function SectorCard({ sector, onDownload, onOpenSheet }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isLargeText = useIsLargeText();
  const stateName = useSelector((state) => selectCardStateName(state, sector));
  const isSaved = useSelector((state) => selectSavedSector(state, sector.id) !== null);
  const { action, hasProblem } = CARD_STATES[stateName];
  const actionHandlers = {
    download: onDownload,
    update: onDownload,
    cancel: () => dispatch(cancelDownload(sector.id)),
    delete: () => onOpenSheet('delete'),
  };

  const summary = (
    <>
      {!isLargeText && <SectorThumbnail sector={sector} />}
      <View style={styles.text}>
        <AppText variant="heading">{sector.name}</AppText>
        <SectorDetails sector={sector} stateName={stateName} />
      </View>
    </>
  );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {isSaved ? (
          <Touchable
            accessibilityHint={t('offline.options.hint')}
            onPress={() => onOpenSheet('options')}
            style={styles.summary}
          >
            {summary}
          </Touchable>
        ) : (
          <View style={styles.summary}>{summary}</View>
        )}
        {action && (
          <IconButton
            {...CARD_ACTIONS[action]}
            label={t(`offline.actionLabel.${action}`, { name: sector.name })}
            onPress={actionHandlers[action]}
          />
        )}
      </View>
      {hasProblem && <SectorProblem sector={sector} onRetry={onDownload} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10, gap: 10 },
  row: { paddingRight: 2, flexDirection: 'row', alignItems: 'center', gap: 10 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  text: { flex: 1 },
});
