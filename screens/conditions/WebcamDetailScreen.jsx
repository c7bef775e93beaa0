import Screen from '../../components/ui/Screen';

export default function WebcamDetailScreen() {
  return <Screen title="WebcamDetail" />;
}
