import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { filterHistory } from '../../domain/history';
import useFormat from '../../hooks/useFormat';
import useLayoutWidth from '../../hooks/useLayoutWidth';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import ChartCursor from './ChartCursor';
import ChartPlot, { getChartHeight } from './ChartPlot';
import { describeGaps } from './stationText';
import WindLegend from './WindLegend';

/** @param {{ chart: import('./chartDefinitions').ChartDefinition }} props */
export default function StationChart({ chart, stationHistory }) {
  const { t } = useTranslation();
  const formatters = useFormat();
  const [width, handleLayout] = useLayoutWidth();

  const history = filterHistory(stationHistory, chart.fieldNames);
  const values = history.records
    .flatMap((reading) => chart.fieldNames.map((fieldName) => reading[fieldName]))
    .filter((value) => value !== null);
  const hasValues = values.length > 0;
  const title = t(`stations.${chart.name}`);
  const summary = hasValues
    ? chart.summarizeValues(t, formatters, values)
    : t('stations.noSensorData');
  const gaps = describeGaps(t, formatters.formatTime, history);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {summary}
        </AppText>
      </View>
      {hasValues && (
        <View
          accessible
          role="img"
          aria-label={`${t('stations.chartLabel', { title, summary })} ${gaps}`.trim()}
          onLayout={handleLayout}
          style={{ height: getChartHeight(chart) }}
        >
          {width > 0 && <ChartPlot chart={chart} history={history} values={values} width={width} />}
          <ChartCursor chart={chart} history={history} width={width} />
        </View>
      )}
      {hasValues && chart.showsWindDirection && <WindLegend />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12, gap: 6 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
