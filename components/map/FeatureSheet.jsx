import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PIN_ICONS } from '../../assets/pinIcons';
import useFormat from '../../hooks/useFormat';
import { findRecord } from '../../hooks/useMapRecords';
import ClosureNotices from '../closures/ClosureNotices';
import ReportSummary from '../reports/ReportSummary';
import { ROUTE_KIND_ICONS } from '../routes/RouteChips';
import StationSummary from '../stations/StationSummary';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import ListCard from '../ui/ListCard';
import ListRow from '../ui/ListRow';
import Sheet from '../ui/Sheet';
import WebcamSummary from '../webcams/WebcamSummary';

const PIN_TYPES = {
  report: {
    renderSummary: (report) => <ReportSummary report={report} />,
    getDestination: (reportId) => ['ReportDetail', { reportId }],
  },
  webcam: {
    renderSummary: (webcam) => <WebcamSummary webcam={webcam} />,
    getDestination: (webcamId) => ['WebcamDetail', { webcamId }],
  },
  station: {
    renderSummary: (station) => <StationSummary station={station} />,
    getDestination: (stationId) => ['StationDetail', { stationId }],
  },
  closure: {
    renderSummary: (closure, onNavigate) => (
      <ClosureSummary closure={closure} onNavigate={onNavigate} />
    ),
    getDestination: () => ['Closures'],
  },
};

function ClosureSummary({ closure: { route, sector }, onNavigate }) {
  const { localizeField } = useFormat();
  return (
    <>
      <AppText role="heading" variant="title">
        {route ? localizeField(route, 'name') : sector.name}
      </AppText>
      <ClosureNotices route={route} sectorId={sector?.id} onNavigate={onNavigate} />
    </>
  );
}

function PinDetails({ feature: { type, id, record }, onNavigate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { renderSummary, getDestination } = PIN_TYPES[type];

  function openScreen() {
    onNavigate();
    navigation.navigate(...getDestination(id));
  }

  return (
    <>
      {renderSummary(record, onNavigate)}
      <Button title={t(`map.openPin.${type}`)} onPress={openScreen} />
    </>
  );
}

function FeatureRow({ feature: { type, record }, onPress }) {
  const { t } = useTranslation();
  const { localizeField } = useFormat();
  if (type === 'route') {
    return (
      <ListRow
        icon={ROUTE_KIND_ICONS[record.kind]}
        title={localizeField(record, 'name')}
        subtitle={`${t(`terms.routeKind.${record.kind}`)} · ${t(`terms.ates.${record.ates}`)}`}
        onPress={onPress}
      />
    );
  }
  return (
    <ListRow
      icon={PIN_ICONS[type]}
      title={record.name ?? record.title ?? localizeField(record, 'title')}
      subtitle={t(`map.chooser.${type}`)}
      onPress={onPress}
    />
  );
}

/**
 * Shows one tapped pin, or a chooser among several features. They share one sheet because iOS
 * cannot present a modal while it dismisses another.
 */
export default function FeatureSheet({ records, targets, onSelect, onClose }) {
  const { t } = useTranslation();
  const features = targets
    .map((target) => ({ ...target, record: findRecord(records, target) }))
    .filter(({ record }) => record !== undefined);
  if (features.length === 0) return null;

  if (targets.length === 1) {
    return (
      <Sheet isVisible onClose={onClose}>
        <PinDetails feature={features[0]} onNavigate={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet isVisible title={t('map.chooser.title')} onClose={onClose}>
      <ListCard>
        {features.map((feature) => (
          <FeatureRow
            key={`${feature.type}/${feature.id}`}
            feature={feature}
            onPress={() => onSelect(feature)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
