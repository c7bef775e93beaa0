import Screen from '../../components/ui/Screen';

export default function BulletinScreen() {
  return <Screen title="Bulletin" />;
}
