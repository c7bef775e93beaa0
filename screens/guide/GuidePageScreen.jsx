import Screen from '../../components/ui/Screen';

export default function GuidePageScreen() {
  return <Screen title="GuidePage" />;
}
