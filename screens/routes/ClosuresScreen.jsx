import Screen from '../../components/ui/Screen';

export default function ClosuresScreen() {
  return <Screen title="Closures" />;
}
