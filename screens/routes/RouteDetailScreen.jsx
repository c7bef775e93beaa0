import Screen from '../../components/ui/Screen';

export default function RouteDetailScreen() {
  return <Screen title="RouteDetail" />;
}
