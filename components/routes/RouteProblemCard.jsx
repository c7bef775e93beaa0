import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getSharedCells } from '../../domain/routeBulletin';
import useFormat from '../../hooks/useFormat';
import ProblemSheet from '../bulletin/ProblemSheet';
import { describeCells } from '../bulletin/problemText';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';
import RouteRose from './RouteRose';

export default function RouteProblemCard({ problem, route }) {
  const { t } = useTranslation();
  const { localizeField } = useFormat();
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const overlaps = Object.entries(getSharedCells(problem, route)).filter(
    ([, cells]) => cells.length > 0,
  );

  return (
    <Card style={styles.card}>
      <ListRow
        title={t(`bulletin.problemType.${problem.type}`)}
        titleVariant="title"
        trailing={<Icon icon={faCircleInfo} size={18} color="iconMuted" />}
        onPress={() => setIsExplanationOpen(true)}
      />
      <RouteRose route={route} problem={problem} />
      {overlaps.map(([location, cells]) => (
        <View key={location} accessible>
          <AppText variant="label" color="textSecondary">
            {t(`routes.bulletin.overlap.${location}`)}
          </AppText>
          <AppText variant="bodyBold">{describeCells(t, cells)}</AppText>
        </View>
      ))}
      <AppText color="textSecondary">{localizeField(problem, 'description')}</AppText>
      {isExplanationOpen && (
        <ProblemSheet type={problem.type} onClose={() => setIsExplanationOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4, gap: 8 },
});
