import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildBulletinResponse, buildProblem } from '../../builders/bulletin';
import { pressRole } from '../../support/pressElement';
import { flushUpdates } from '../../support/renderApp';
import { getBandColors, renderBulletin, renderConditions } from '../../support/renderConditions';

describe('ratings', () => {
  it('shows the issue and expiry times in the range’s zone on a phone in Paris', async () => {
    await renderBulletin();

    expect(screen.getByText('Issued Tue Jan 12 at 18:00 EST')).toBeOnTheScreen();
    expect(screen.getByText('Valid until Wed Jan 13 at 18:00 EST')).toBeOnTheScreen();
  });

  it('shows a later day as an outlook', async () => {
    await renderBulletin();

    await pressRole('tab', 'Fri 15');

    expect(screen.getByText('Outlook for Fri Jan 15')).toBeOnTheScreen();
    expect(getBandColors()).toEqual(['#FFF200', '#FFF200', '#50B848']);
  });

  it('shows the banner and keeps the colours when valid_until passes offline', async () => {
    const { setTime, switches } = await renderBulletin({}, { time: '2027-01-13T23:00:00Z' });
    await flushUpdates(() => switches.setValues({ isOffline: true }));
    expect(screen.queryByText('This bulletin has expired')).toBeNull();

    await flushUpdates(() => setTime('2027-01-13T23:00:01Z'));

    expect(screen.getByText('This bulletin has expired')).toBeOnTheScreen();
    expect(getBandColors()).toEqual(['#F7941E', '#F7941E', '#FFF200']);
  });

  it('labels the outlook of an expired bulletin as expired', async () => {
    await renderBulletin({}, { time: '2027-01-14T12:00:00Z' });

    expect(screen.getByText('Expired ratings for Thu Jan 14')).toBeOnTheScreen();
  });

  it('states the year of last season’s ratings', async () => {
    await renderBulletin({}, { time: '2028-01-13T14:00:00Z' });

    expect(screen.getByText('Past ratings for January 13, 2027')).toBeOnTheScreen();
  });

  it('shows the last issue date and no rating after the season', async () => {
    const responses = { '/bulletin': buildBulletinResponse({ season_ended: true }) };

    await renderConditions({ path: 'bulletin', responses });

    expect(screen.getByText('Last bulletin: January 12, 2027')).toBeOnTheScreen();
    expect(screen.queryByText('Considerable')).toBeNull();
  });
});

describe('problems', () => {
  it('states the rose’s cells without adding any', async () => {
    const cells = ['NE_alpine', 'E_alpine', 'E_treeline'];

    await renderBulletin({ problems: [buildProblem({ cells })] });

    expect(
      screen.getByRole('img', { name: 'NE and E slopes, alpine. E slopes, treeline.' }),
    ).toBeOnTheScreen();
  });

  it('abbreviates the western aspects as SO, O and NO in French', async () => {
    const cells = ['SW_alpine', 'W_alpine', 'NW_alpine'];

    await renderBulletin({ problems: [buildProblem({ cells })] }, { language: 'fr' });

    expect(screen.getByText('Versants SO, O et NO, en alpin.')).toBeOnTheScreen();
  });

  it.each([
    { size: { min: 1.5, max: 2.5 }, label: 'Size, 1.5 to 2.5', left: '12.5%', right: '62.5%' },
    { size: { min: 2, max: 2 }, label: 'Size, 2', left: '25%', right: '75%' },
  ])(
    'draws "$label" at its exact limits, with a visible width',
    async ({ size, label, left, right }) => {
      await renderBulletin({ problems: [buildProblem({ size })] });

      const bar = within(screen.getByLabelText(label)).getByTestId('range-bar');
      expect(bar).toHaveStyle({ left, right, marginHorizontal: -9 });
    },
  );

  it('does not present an empty list as an absence of danger', async () => {
    await renderBulletin({ problems: [] });

    expect(screen.getByText(/Avalanches are still possible/)).toBeOnTheScreen();
  });
});

describe('text', () => {
  it('shows the advice and the three summaries', async () => {
    await renderBulletin();

    expect(screen.getByText('Shooting cracks mean the slab can slide.')).toBeOnTheScreen();
    expect(screen.getByText(/^A skier triggered/)).toBeOnTheScreen();
    expect(screen.getByText(/^The new snow lies/)).toBeOnTheScreen();
    expect(screen.getByText(/^Flurries end on Wednesday/)).toBeOnTheScreen();
  });

  it('sets only the first paragraph of a headline as a title', async () => {
    await renderBulletin({ headline_en: 'Warming fast\n\nLeave sunny slopes by noon.' });

    expect(screen.getByText('Warming fast')).toHaveStyle({ fontSize: 24 });
    expect(screen.getByText('Leave sunny slopes by noon.')).toHaveStyle({ fontSize: 14 });
  });

  it('shows the English headline when the French one is blank', async () => {
    await renderBulletin({ headline_en: 'Wind slabs', headline_fr: '' }, { language: 'fr' });

    expect(screen.getByText('Wind slabs')).toBeOnTheScreen();
  });

  it('shares the bulletin with absolute dates and its expiry', async () => {
    const { services } = await renderBulletin({}, { time: '2027-01-14T12:00:00Z' });

    await pressRole('button', 'Share the bulletin');

    const [text] = services.sharing.shareText.mock.lastCall;
    expect(text).toContain('THIS BULLETIN HAS EXPIRED\nIssued January 12, 2027 at 18:00 EST');
    expect(text).toContain('Wed Jan 13\nAlpine: 3 Considerable');
  });
});

describe('explanations', () => {
  it('explains a danger level', async () => {
    await renderBulletin();

    await pressRole('button', 'Alpine: 3 Considerable');

    expect(screen.getByText(/^This is a dangerous day/)).toBeOnTheScreen();
  });

  it('explains a problem type until the user dismisses the sheet', async () => {
    await renderBulletin();

    await pressRole('button', 'Wind slab');
    expect(screen.getByText(/^Snow that the wind has stripped/)).toBeOnTheScreen();

    await pressRole('button', 'Got it');
    expect(screen.queryByText(/^Snow that the wind has stripped/)).toBeNull();
  });
});

describe('in French at 320 points and font scale 2', () => {
  beforeEach(() => {
    jest
      .spyOn(Dimensions, 'get')
      .mockReturnValue({ width: 320, height: 568, scale: 2, fontScale: 2 });
  });
  afterEach(() => Dimensions.get.mockRestore());

  it.each(['', 'bulletin'])(
    'gives the labels the mountain’s width and no line limit at "/%s"',
    async (path) => {
      await renderBulletin({}, { path, language: 'fr' });

      expect(screen.queryByTestId('mountain-band-alpine')).toBeNull();
      expect(screen.getByLabelText('Alpin : 3 Considérable')).toHaveTextContent(
        '3AlpinConsidérable',
      );
      expect(screen.getByText('Sous la limite forestière')).not.toHaveProp('numberOfLines');
    },
  );
});
