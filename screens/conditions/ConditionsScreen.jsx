import Screen from '../../components/ui/Screen';

export default function ConditionsScreen() {
  return <Screen title="Conditions" />;
}
