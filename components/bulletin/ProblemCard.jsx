import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS, MIN_TOUCH_SIZE, SPACING } from '../../assets/styles/tokens';
import { LIKELIHOODS } from '../../domain/bulletin';
import useFormat from '../../hooks/useFormat';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import AspectRose from './AspectRose';
import ProblemSheet from './ProblemSheet';
import { describeCells, describeLikelihood, describeSize } from './problemText';
import RangeScale from './RangeScale';

const SIZE_LABELS = [1, 2, 3, 4, 5];

/** One avalanche problem. `outlinedCells` and `dashedCells` go to its AspectRose. */
export default function ProblemCard({ problem, number, outlinedCells, dashedCells, children }) {
  const { t } = useTranslation();
  const { formatNumber, localizeField } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = t(`bulletin.problemType.${problem.type}`);
  const location = describeCells(t, problem.cells);
  const description = localizeField(problem, 'description');

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={name}
        accessibilityHint={t('glossary.openHint')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.header}
      >
        <View style={styles.number}>
          <AppText variant="heading" color="accentText">
            {number}
          </AppText>
        </View>
        <AppText variant="title" style={styles.name}>
          {name}
        </AppText>
        <Icon icon={faCircleInfo} size={18} color="iconMuted" />
      </Touchable>
      <View style={styles.graphics}>
        <View style={styles.rose}>
          <AspectRose
            cells={problem.cells}
            outlinedCells={outlinedCells}
            dashedCells={dashedCells}
            label={location}
          />
          <AppText aria-hidden variant="caption" color="textSecondary">
            {t('bulletin.roseLegend')}
          </AppText>
        </View>
        <View style={styles.scales}>
          <RangeScale
            title={t('bulletin.likelihoodTitle')}
            valueText={describeLikelihood(t, problem.likelihood)}
            min={LIKELIHOODS.indexOf(problem.likelihood.min) + 1}
            max={LIKELIHOODS.indexOf(problem.likelihood.max) + 1}
            axisLabels={[t('bulletin.likelihood.unlikely'), t('bulletin.likelihood.certain')]}
          />
          <RangeScale
            title={t('bulletin.sizeTitle')}
            valueText={describeSize(t, formatNumber, problem.size)}
            min={problem.size.min}
            max={problem.size.max}
            axisLabels={SIZE_LABELS}
          />
        </View>
      </View>
      <View style={styles.text}>
        <AppText variant="bodyBold">{location}</AppText>
        {Boolean(description) && <AppText color="textSecondary">{description}</AppText>}
      </View>
      {children}
      {isSheetOpen && <ProblemSheet type={problem.type} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 8, gap: 8 },
  header: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10 },
  number: {
    minWidth: 34,
    minHeight: 34,
    borderRadius: 11,
    backgroundColor: COLORS.accentBackground,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: { flex: 1 },
  graphics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.page,
  },
  rose: { alignItems: 'center', gap: 2 },
  scales: { flexGrow: 1, minWidth: 130, maxWidth: '100%', gap: SPACING.gap },
  text: { marginTop: 4, gap: 2 },
});
