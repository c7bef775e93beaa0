import Screen from '../../components/ui/Screen';

export default function OfflineMapsScreen() {
  return <Screen title="OfflineMaps" />;
}
