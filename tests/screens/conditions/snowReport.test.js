import { screen } from '@testing-library/react-native';

import { buildSnowReport } from '../../builders/weather';
import { renderConditions } from '../../support/renderConditions';

function renderSnowReport(overrides, options) {
  const responses = { '/snow-report': { report: buildSnowReport(overrides) } };
  return renderConditions({ path: 'snow-report', responses, ...options });
}

it('shows the date, depths, surface and notes', async () => {
  await renderSnowReport();

  expect(screen.getByText('today, Wed Jan 13')).toBeOnTheScreen();
  expect(screen.getByLabelText('24 hours, 18 cm')).toBeOnTheScreen();
  expect(screen.getByLabelText('72 hours, 30 cm')).toBeOnTheScreen();
  expect(screen.getByLabelText('Base depth, 164 cm')).toBeOnTheScreen();
  expect(screen.getByText('Powder in the trees.')).toBeOnTheScreen();
  expect(screen.getByText('Creeks are still open.')).toBeOnTheScreen();
});

it('shows 30 cm as 12 in', async () => {
  await renderSnowReport({ new72_cm: 30 }, { units: 'imperial' });

  expect(screen.getByLabelText('72 hours, 12 in')).toBeOnTheScreen();
});

it('distinguishes no snow from no measurement', async () => {
  await renderSnowReport({ new24_cm: 0, new72_cm: null });

  expect(screen.getByLabelText('24 hours, 0 cm')).toBeOnTheScreen();
  expect(screen.getByLabelText('72 hours, –')).toBeOnTheScreen();
});

it('states the age of an earlier day’s report', async () => {
  await renderSnowReport({ date: '2027-01-10' });

  expect(screen.getByText('Measured 3 days ago')).toBeOnTheScreen();
});
