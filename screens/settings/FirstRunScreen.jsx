import Screen from '../../components/ui/Screen';

export default function FirstRunScreen() {
  return <Screen title="FirstRun" />;
}
