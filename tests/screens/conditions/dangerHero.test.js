import { screen } from '@testing-library/react-native';

import { buildBulletinResponse, buildDay } from '../../builders/bulletin';
import { pressRole } from '../../support/pressElement';
import { flushUpdates } from '../../support/renderApp';
import { getBandColors, renderBulletin, renderConditions } from '../../support/renderConditions';

const HEADLINE = 'Fresh wind slabs on east-facing slopes near ridgetops';
const NEUTRAL_COLORS = ['#E3E8ED', '#E3E8ED', '#E3E8ED'];

const renderHero = (overrides, options) => renderBulletin(overrides, { path: '', ...options });

it('shows today’s headline and ratings by elevation band', async () => {
  await renderHero();

  expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Alpine: 3 Considerable')).toBeOnTheScreen();
  expect(screen.getByLabelText('Treeline: 3 Considerable')).toBeOnTheScreen();
  expect(screen.getByLabelText('Below treeline: 2 Moderate')).toBeOnTheScreen();
});

it('shows the issue time and next update in the range’s zone on a phone in Paris', async () => {
  await renderHero();

  expect(screen.getByText('Issued Tue Jan 12 at 18:00 EST')).toBeOnTheScreen();
  expect(screen.getByText('Next update today at 18:00')).toBeOnTheScreen();
});

it('opens the bulletin from a labelled button', async () => {
  await renderHero();

  await pressRole('button', 'Read the full bulletin');

  expect(screen.getByText('Avalanche problems')).toBeOnTheScreen();
});

it.each(['2027-01-12T23:00:00Z', '2027-01-13T11:00:00Z'])(
  'labels 13 January as Wednesday for a bulletin issued at %s',
  async (issuedAt) => {
    await renderHero({ issued_at: issuedAt });

    expect(screen.getByText('Avalanche danger · today, Wed Jan 13')).toBeOnTheScreen();
  },
);

it('says that the ratings are for tomorrow after the evening publication', async () => {
  await renderHero({}, { time: '2027-01-13T04:59:00Z' });

  expect(screen.getByText('These ratings are for tomorrow')).toBeOnTheScreen();
  expect(screen.getByText('Avalanche danger · tomorrow, Wed Jan 13')).toBeOnTheScreen();
});

it('changes "tomorrow" to "today" at midnight in the range', async () => {
  const { setTime } = await renderHero({}, { time: '2027-01-13T04:59:00Z' });

  await flushUpdates(() => setTime('2027-01-13T05:00:00Z'));

  expect(screen.getByText('Avalanche danger · today, Wed Jan 13')).toBeOnTheScreen();
  expect(screen.queryByText('These ratings are for tomorrow')).toBeNull();
});

it('shows the second day of an expired bulletin without the first day’s headline', async () => {
  await renderHero({}, { time: '2027-01-14T12:00:00Z' });

  expect(screen.getByText('This bulletin has expired')).toBeOnTheScreen();
  expect(screen.getByText('Expired ratings · today, Thu Jan 14')).toBeOnTheScreen();
  expect(screen.getByLabelText('Treeline: 2 Moderate')).toBeOnTheScreen();
  expect(screen.queryByText(HEADLINE)).toBeNull();
});

it('labels the second day of a valid bulletin as an outlook', async () => {
  await renderHero({ valid_until: '2027-01-15T23:00:00Z' }, { time: '2027-01-14T12:00:00Z' });

  expect(screen.getByText('Danger outlook · today, Thu Jan 14')).toBeOnTheScreen();
});

it('says that an update is overdue', async () => {
  await renderHero({}, { time: '2027-01-14T12:00:00Z' });

  expect(screen.getByText('An update was due yesterday at 18:00')).toBeOnTheScreen();
});

it('shows no rating when all three days are past', async () => {
  await renderHero({}, { time: '2027-01-16T05:00:00Z' });

  expect(screen.getByText('No rating for today')).toBeOnTheScreen();
  expect(getBandColors()).toEqual(NEUTRAL_COLORS);
});

it.each([
  ['three unrated bands', [buildDay('2027-01-13', ['no_rating', 'no_rating', 'no_rating'])]],
  ['no days', []],
])('shows "No rating" in the neutral colour for %s', async (_description, days) => {
  await renderHero({ days });

  expect(screen.getAllByText('No rating')).toHaveLength(3);
  expect(getBandColors()).toEqual(NEUTRAL_COLORS);
});

it('keeps the other bands unrated when only the alpine band is rated', async () => {
  await renderHero({ days: [buildDay('2027-01-13', [3, 'no_rating', 'no_rating'])] });

  expect(getBandColors()).toEqual(['#F7941E', '#E3E8ED', '#E3E8ED']);
});

it('names the reason for an unrated band', async () => {
  await renderHero({ days: [buildDay('2027-01-13', [3, 'spring', 'early_season'])] });

  expect(screen.getByLabelText('Treeline: Spring conditions')).toBeOnTheScreen();
  expect(screen.getByLabelText('Below treeline: Early season')).toBeOnTheScreen();
});

it('shows the season’s end and the stations while the public forecast fails', async () => {
  await renderConditions({
    time: '2027-07-10T14:00:00Z',
    responses: {
      '/bulletin': buildBulletinResponse({ season_ended: true }),
      '/public-forecast': 500,
    },
  });

  expect(screen.getByText('The season has ended')).toBeOnTheScreen();
  expect(screen.queryByText('Considerable')).toBeNull();
  expect(screen.getByText('Last reading 178 d ago')).toBeOnTheScreen();
  expect(screen.getByText('Couldn’t load')).toBeOnTheScreen();
});

it('shows the special warning', async () => {
  await renderHero({ special_warning_en: 'Stay out of the bowls.' });

  expect(screen.getByRole('alert', { name: 'Special avalanche warning' })).toHaveTextContent(
    /Stay out of the bowls\./,
  );
});

it('marks the special warning of an expired bulletin', async () => {
  await renderHero({ special_warning_en: 'Stay out.' }, { time: '2027-01-14T12:00:00Z' });

  expect(screen.getByText('Special warning in the expired bulletin')).toBeOnTheScreen();
});

it('shows the time and reason of an amendment', async () => {
  await renderHero({ amended_at: '2027-01-13T12:30:00Z', amendment_en: 'Treeline raised.' });

  expect(screen.getByText('Bulletin amended today at 07:30')).toBeOnTheScreen();
  expect(screen.getByText('Treeline raised.')).toBeOnTheScreen();
});
