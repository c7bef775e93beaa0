import Screen from '../../components/ui/Screen';

export default function WeatherScreen() {
  return <Screen title="Weather" />;
}
