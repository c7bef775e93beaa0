import Screen from '../../components/ui/Screen';

export default function PaywallScreen() {
  return <Screen title="Paywall" />;
}
