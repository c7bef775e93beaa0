import Screen from '../../components/ui/Screen';

export default function ReportDetailScreen() {
  return <Screen title="ReportDetail" />;
}
