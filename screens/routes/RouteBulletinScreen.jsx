import Screen from '../../components/ui/Screen';

export default function RouteBulletinScreen() {
  return <Screen title="RouteBulletin" />;
}
