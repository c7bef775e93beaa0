import { screen } from '@testing-library/react-native';

import {
  buildAlpineForecast,
  buildPeriod,
  buildPublicForecast,
  buildWarning,
} from '../../builders/weather';
import { pressRole } from '../../support/pressElement';
import { renderConditions } from '../../support/renderConditions';

describe('public forecast', () => {
  function renderForecast(overrides, options) {
    const responses = { '/public-forecast': { forecast: buildPublicForecast(overrides) } };
    return renderConditions({ path: 'weather', responses, ...options });
  }

  it('shows the current period with its precipitation, sunrise and sunset', async () => {
    await renderForecast();

    expect(screen.getByText('Today · High')).toBeOnTheScreen();
    expect(screen.getByText('−11 °C')).toBeOnTheScreen();
    expect(screen.getByLabelText('Precipitation, 60%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sunrise, 07:09')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sunset, 15:48')).toBeOnTheScreen();
  });

  it('lists the later periods', async () => {
    await renderForecast();

    expect(screen.getByText('Tonight')).toBeOnTheScreen();
    expect(screen.getByText('Thursday')).toBeOnTheScreen();
    expect(screen.getByText('Snow 10 cm')).toBeOnTheScreen();
  });

  it('does not present yesterday’s "Today" period as today', async () => {
    await renderForecast({}, { time: '2027-01-14T14:00:00Z' });

    expect(screen.getByText('Forecast issued 28 h ago')).toBeOnTheScreen();
    expect(screen.getByText('−8 °C')).toBeOnTheScreen();
    expect(screen.queryByText('−11 °C')).toBeNull();
    expect(screen.queryByText('Sunrise')).toBeNull();
  });

  it('names the previous evening’s period "Overnight" after midnight', async () => {
    await renderForecast({}, { time: '2027-01-14T09:00:00Z' });

    expect(screen.getByText('Overnight · Low')).toBeOnTheScreen();
  });

  it('converts temperature, snow and rain to imperial units', async () => {
    const periods = [buildPeriod({ temp_c: -10, snow_cm: 30, rain_mm: 15 })];

    await renderForecast({ periods }, { units: 'imperial' });

    expect(screen.getByText('14 °F')).toBeOnTheScreen();
    expect(screen.getByLabelText('Snow, 12 in')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rain, 0.6 in')).toBeOnTheScreen();
  });

  it('tells a user of imperial units that the text is metric', async () => {
    await renderForecast({}, { units: 'imperial' });

    expect(screen.getByText('Figures in the forecast’s text are metric.')).toBeOnTheScreen();
  });

  it('opens a warning in the user’s language', async () => {
    const { services } = await renderForecast({ warnings: [buildWarning()] }, { language: 'fr' });

    await pressRole('button', 'Avertissement de tempête hivernale');

    expect(services.links.openUrl).toHaveBeenCalledWith('https://weather.example/fr/alertes');
  });

  it('marks an expired warning', async () => {
    await renderForecast({ warnings: [buildWarning({ expires_at: '2027-01-13T13:00:00Z' })] });

    expect(
      screen.getByText('It expired today at 08:00, and may have been renewed.'),
    ).toBeOnTheScreen();
  });
});

describe('alpine forecast', () => {
  async function renderForecast(overrides, options) {
    const responses = { '/alpine-forecast': { forecast: buildAlpineForecast(overrides) } };
    await renderConditions({ path: 'weather', responses, ...options });
    await pressRole('tab', 'Alpine forecast');
  }

  it.each([
    { units: 'metric', freezingLevel: '1,000 m', wind: 'NW 40 km/h' },
    { units: 'imperial', freezingLevel: '3,281 ft', wind: 'NW 25 mph' },
  ])(
    'shows the freezing level and ridge wind in $units units',
    async ({ units, freezingLevel, wind }) => {
      await renderForecast({}, { units });

      expect(screen.getByLabelText(`Freezing level, ${freezingLevel}`)).toBeOnTheScreen();
      expect(screen.getByLabelText(`Ridge wind, ${wind}`)).toBeOnTheScreen();
    },
  );

  it('shows a dash for a missing value', async () => {
    await renderForecast({
      freezing_level_m: null,
      ridge_wind_direction: null,
      ridge_wind_kmh: null,
    });

    expect(screen.getAllByText('–')).toHaveLength(2);
  });

  it('marks an expired forecast', async () => {
    await renderForecast({ valid_until: '2027-01-13T13:00:00Z' });

    expect(screen.getByText('This forecast has expired')).toBeOnTheScreen();
  });
});
