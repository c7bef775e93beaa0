import Screen from '../../components/ui/Screen';

export default function EmergencyScreen() {
  return <Screen title="Emergency" />;
}
