import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { COLORS, RADII } from '../../assets/styles/tokens';
import { findRecordAt } from '../../domain/history';
import useFormat from '../../hooks/useFormat';
import { createScrubGesture } from '../conditions/scrubGesture';
import AppText from '../ui/AppText';
import { createTimeScale, PLOT_BOTTOM } from './chartLayout';

/** Covers a plot and shows the reading under the finger. Its state does not render the plot again. */
export default function ChartCursor({ chart, history, width }) {
  const [touchX, setTouchX] = useState(null);
  const gesture = createScrubGesture({
    testId: `chart-${chart.name}`,
    onMove: setTouchX,
    onRelease: () => setTouchX(null),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {touchX !== null && (
          <Readout chart={chart} history={history} width={width} touchX={touchX} />
        )}
      </View>
    </GestureDetector>
  );
}

function Readout({ chart, history, width, touchX }) {
  const { t } = useTranslation();
  const formatters = useFormat();
  const timeScale = createTimeScale(history, width);
  const touchTimeMs = timeScale.invert(touchX);
  const reading = findRecordAt(history.records, touchTimeMs);
  const timeMs = reading?.timeMs ?? touchTimeMs;

  return (
    <>
      <View style={[styles.line, { left: timeScale(timeMs) - 1 }]} />
      {/* The label covers the chart's title, where the finger cannot hide it. */}
      <View style={styles.label}>
        <AppText variant="caption" color="textSecondaryOnDark" maxFontSizeMultiplier={1.3}>
          {formatters.formatWeekdayTime(timeMs)}
        </AppText>
        <AppText
          variant="bodyBold"
          color="textOnDark"
          maxFontSizeMultiplier={1.3}
          style={styles.value}
        >
          {reading ? chart.describeReading(t, formatters, reading) : t('stations.noSensorData')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    width: 2,
    height: PLOT_BOTTOM,
    backgroundColor: COLORS.surfaceDark,
  },
  label: {
    position: 'absolute',
    bottom: '100%',
    left: -8,
    right: -8,
    padding: 8,
    borderRadius: RADII.thumbnail,
    backgroundColor: COLORS.surfaceDark,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 10,
  },
  value: { flexShrink: 1 },
});
