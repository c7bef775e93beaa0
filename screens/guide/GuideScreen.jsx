import Screen from '../../components/ui/Screen';

export default function GuideScreen() {
  return <Screen title="Guide" />;
}
