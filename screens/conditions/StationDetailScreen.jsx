import Screen from '../../components/ui/Screen';

export default function StationDetailScreen() {
  return <Screen title="StationDetail" />;
}
