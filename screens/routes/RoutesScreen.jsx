import Screen from '../../components/ui/Screen';

export default function RoutesScreen() {
  return <Screen title="Routes" />;
}
