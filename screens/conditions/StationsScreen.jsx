import Screen from '../../components/ui/Screen';

export default function StationsScreen() {
  return <Screen title="Stations" />;
}
