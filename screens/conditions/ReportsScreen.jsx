import Screen from '../../components/ui/Screen';

export default function ReportsScreen() {
  return <Screen title="Reports" />;
}
