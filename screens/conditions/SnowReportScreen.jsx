import Screen from '../../components/ui/Screen';

export default function SnowReportScreen() {
  return <Screen title="SnowReport" />;
}
