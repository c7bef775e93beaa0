import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import AppText from '../ui/AppText';
import SeriesLine from './SeriesLine';
import WindArrow from './WindArrow';

const SAMPLE_POINTS = [
  [2, 8],
  [19, 8],
];
const SYMBOLS = {
  wind: <SeriesLine variant="solid" points={SAMPLE_POINTS} />,
  gusts: <SeriesLine variant="dashed" points={SAMPLE_POINTS} />,
  direction: <WindArrow x={12} y={8} bearing={270} />,
};

export default function WindLegend() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={styles.legend}>
      {Object.entries(SYMBOLS).map(([name, symbol]) => (
        <View key={name} style={styles.item}>
          <Svg width={21} height={16}>
            {symbol}
          </Svg>
          <AppText variant="caption" color="textSecondary">
            {t(`stations.legend.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 12 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
