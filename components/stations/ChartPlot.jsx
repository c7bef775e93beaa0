import Svg, { Circle, G, Line, Rect, Text } from 'react-native-svg';
import { useSelector } from 'react-redux';

import { COLORS, FONTS } from '../../assets/styles/tokens';
import { findGaps } from '../../domain/history';
import useFormat from '../../hooks/useFormat';
import { selectTimeZone } from '../../store/resources/selectors';
import {
  createTimeScale,
  createValueAxis,
  decimateRecords,
  getSeriesSegments,
  getTimeTicks,
  PLOT_BOTTOM,
  PLOT_TOP,
} from './chartLayout';
import SeriesLine from './SeriesLine';
import { getWindBearing } from './stationText';
import WindArrow from './WindArrow';

const ROW_HEIGHT = 22;
const MIN_ARROW_SPACING = 19;
const TIME_LABEL_HALF_WIDTH = 20;
const LABEL_PROPS = { fontFamily: FONTS.bold, fontSize: 11, fill: COLORS.textSecondary };

export function getChartHeight(chart) {
  return PLOT_BOTTOM + ROW_HEIGHT * (chart.showsWindDirection ? 2 : 1);
}

/** The axes, gaps and series of `chart`. `values` are all its measurements, in the API's unit. */
export default function ChartPlot({ chart, history, values, width }) {
  const { convertQuantity, formatDate, formatNumber, formatTime } = useFormat();
  const timeZone = useSelector(selectTimeZone);
  const height = getChartHeight(chart);

  const convertValue = (value) => convertQuantity(chart.quantity, value);
  const timeScale = createTimeScale(history, width);
  const [plotLeft, plotRight] = timeScale.range();
  const domain = chart.getDomain(Math.min(...values), Math.max(...values));
  const { valueScale, valueTicks } = createValueAxis(domain.map(convertValue));
  const timeTicks = getTimeTicks(history, timeZone).filter(
    ({ timeMs }) => timeScale(timeMs) <= width - TIME_LABEL_HALF_WIDTH,
  );
  const seriesList = chart.fieldNames.map((fieldName) => ({
    fieldName,
    segments: getSeriesSegments(history, fieldName, timeScale, (value) =>
      valueScale(convertValue(value)),
    ),
  }));
  const latestPoint = seriesList[0].segments.at(-1)?.at(-1);

  return (
    <Svg width={width} height={height}>
      {findGaps(history).map(({ startMs, endMs }) => (
        <Rect
          key={startMs}
          x={timeScale(startMs)}
          y={PLOT_TOP}
          width={timeScale(endMs) - timeScale(startMs)}
          height={PLOT_BOTTOM - PLOT_TOP}
          fill={COLORS.surfaceSubtle}
        />
      ))}
      {valueTicks.map((tick) => (
        <G key={tick} transform={`translate(0 ${valueScale(tick)})`}>
          <Line x1={plotLeft} x2={plotRight} stroke={COLORS.border} />
          <Text y={4} {...LABEL_PROPS}>
            {formatNumber(tick)}
          </Text>
        </G>
      ))}
      {timeTicks.map(({ timeMs, isMidnight }) => (
        <Text
          key={timeMs}
          x={timeScale(timeMs)}
          y={height - 4}
          textAnchor="middle"
          {...LABEL_PROPS}
        >
          {isMidnight ? formatDate(timeMs, 'weekday') : formatTime(timeMs)}
        </Text>
      ))}
      {seriesList.map(({ fieldName, segments }, seriesIndex) =>
        segments.map((points, index) => (
          <SeriesLine
            key={`${fieldName}-${index}`}
            testID={`segment-${fieldName}`}
            variant={seriesIndex === 0 ? 'solid' : 'dashed'}
            points={points}
          />
        )),
      )}
      {latestPoint && <Circle cx={latestPoint[0]} cy={latestPoint[1]} r={4} fill={COLORS.accent} />}
      {chart.showsWindDirection && <WindArrows history={history} timeScale={timeScale} />}
    </Svg>
  );
}

// A line of bearings would pass through south on its way from 350° to 10°; arrows do not.
function WindArrows({ history, timeScale }) {
  const readings = history.records.filter((reading) => getWindBearing(reading) !== null);
  return decimateRecords(readings, timeScale, MIN_ARROW_SPACING).map((reading) => (
    <WindArrow
      key={reading.timeMs}
      testID="wind-arrow"
      x={timeScale(reading.timeMs)}
      y={PLOT_BOTTOM + ROW_HEIGHT / 2 + 3}
      bearing={getWindBearing(reading)}
    />
  ));
}
