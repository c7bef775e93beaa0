import Screen from '../../components/ui/Screen';

export default function TermsScreen() {
  return <Screen title="Terms" />;
}
