import Screen from '../../components/ui/Screen';

export default function WebcamsScreen() {
  return <Screen title="Webcams" />;
}
