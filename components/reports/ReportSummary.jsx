import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../assets/styles/tokens';
import { capitalizeText } from '../../domain/relativeTime';
import useIsLargeText from '../../hooks/useIsLargeText';
import useRelativeTime from '../../hooks/useRelativeTime';
import useSectorNameAt from '../../hooks/useSectorNameAt';
import StoredImage from '../photos/StoredImage';
import AppText from '../ui/AppText';
import ReportTypeChip from './ReportTypeChip';

/** @param {{ report: import('../../services/api/schema').SchemaNetworkReport }} props */
export default function ReportSummary({ report }) {
  const { formatDayAndDate } = useRelativeTime();
  const isLargeText = useIsLargeText();
  const sectorName = useSectorNameAt(report.point);
  const [thumbnailUrl] = report.thumbnail_urls;
  const date = capitalizeText(formatDayAndDate(report.observed_on));

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <View style={styles.titles}>
          <ReportTypeChip type={report.type} />
          <AppText variant="heading" numberOfLines={3} style={styles.title}>
            {report.title}
          </AppText>
          <AppText variant="captionBold" color="textSecondary">
            {[date, sectorName].filter(Boolean).join(' · ')}
          </AppText>
        </View>
        {Boolean(thumbnailUrl) && !isLargeText && (
          <StoredImage url={thumbnailUrl} style={styles.thumbnail} />
        )}
      </View>
      {Boolean(report.summary) && (
        <AppText color="textSecondary" numberOfLines={3}>
          {report.summary}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 6 },
  row: { flexDirection: 'row', gap: SPACING.gap },
  titles: { flex: 1 },
  title: { marginTop: 6 },
  thumbnail: { width: 76, height: 76, borderRadius: RADII.thumbnail },
});
