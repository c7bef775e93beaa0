import { screen } from '@testing-library/react-native';

import {
  buildConditionsResponses,
  buildUniformResponses,
  EMPTY_CONDITIONS_RESPONSES,
} from '../../builders/conditions';
import { pressRole } from '../../support/pressElement';
import { flushUpdates } from '../../support/renderApp';
import { renderConditions } from '../../support/renderConditions';

const LANGUAGES = [
  {
    language: 'en',
    loading: 'Loading',
    error: 'This didn’t load',
    retry: 'Retry',
    savedAt: 'Offline · Saved at 09:00 on Wed Jan 13',
  },
  {
    language: 'fr',
    loading: 'Chargement',
    error: 'Le chargement a échoué',
    retry: 'Réessayer',
    savedAt: 'Hors ligne · Enregistré à 9 h 00 le mer. 13 janv.',
  },
];

const BULLETIN_TEXTS = {
  content: { en: 'Moderate', fr: 'Modéré' },
  empty: { en: 'No bulletin yet', fr: 'Pas encore de bulletin' },
};
const SCREENS = [
  { path: '', ...BULLETIN_TEXTS },
  { path: 'bulletin', ...BULLETIN_TEXTS },
  {
    path: 'weather',
    content: { en: 'Tonight', fr: 'Ce soir et cette nuit' },
    empty: { en: 'No current forecast', fr: 'Aucune prévision en cours' },
  },
  {
    path: 'weather?tab=alpine',
    content: { en: 'NW 40 km/h', fr: 'NO 40 km/h' },
    empty: { en: 'No alpine forecast', fr: 'Aucune prévision alpine' },
  },
  {
    path: 'snow-report',
    content: { en: 'Powder in the trees.', fr: 'Poudreuse en forêt.' },
    empty: { en: 'No snow report', fr: 'Aucun rapport de neige' },
  },
  {
    path: 'reports',
    content: { en: 'Yesterday, Tue Jan 12', fr: 'Hier, mar. 12 janv.' },
    empty: { en: 'No recent reports', fr: 'Aucun rapport récent' },
  },
  {
    path: 'reports/report-1',
    content: { en: 'Observed Tue Jan 12', fr: 'Observé le mar. 12 janv.' },
    empty: { en: 'This report is no longer available', fr: 'Ce rapport n’est plus disponible' },
  },
  {
    path: 'webcams',
    content: { en: '09:00 · 1 min ago', fr: '9 h 00 · il y a 1 min' },
    empty: { en: 'No webcams', fr: 'Aucune webcam' },
  },
  {
    path: 'webcams/frimas',
    content: { en: '09:00 · 1 min ago', fr: '9 h 00 · il y a 1 min' },
    empty: { en: 'This webcam was removed', fr: 'Cette webcam a été retirée' },
  },
  {
    path: 'stations',
    content: { en: 'Wind from NW', fr: 'Vent du NO' },
    empty: { en: 'No stations', fr: 'Aucune station' },
  },
  {
    path: 'stations/summit',
    content: { en: 'Wind from NW', fr: 'Vent du NO' },
    empty: { en: 'This station was removed', fr: 'Cette station a été retirée' },
  },
];

describe.each(LANGUAGES)('in $language', ({ language, loading, error, retry, savedAt }) => {
  describe.each(SCREENS)('/$path', ({ path, content, empty }) => {
    const renderScreen = (responses) => renderConditions({ path, language, responses });

    it('shows a skeleton, then the empty state of a server without content', async () => {
      const respondAfterOneSecond = ({ url }) =>
        new Promise((resolve) => setTimeout(resolve, 1000, EMPTY_CONDITIONS_RESPONSES[url]));
      await renderScreen(buildUniformResponses(respondAfterOneSecond));
      expect(screen.getByLabelText(loading)).toBeOnTheScreen();

      await flushUpdates(() => jest.advanceTimersByTime(1000));

      expect(screen.getByText(empty[language])).toBeOnTheScreen();
    });

    it('shows an error, then the content after Retry', async () => {
      const { server } = await renderScreen(buildUniformResponses(500));
      expect(screen.getByText(error)).toBeOnTheScreen();
      Object.assign(server.responses, buildConditionsResponses());

      await pressRole('button', retry);

      expect(screen.getByText(content[language])).toBeOnTheScreen();
    });

    it('keeps the content offline, with its "saved at" time', async () => {
      const { switches } = await renderScreen();

      await flushUpdates(() => switches.setValues({ isOffline: true }));

      expect(screen.getByText(savedAt)).toBeOnTheScreen();
      expect(screen.getByText(content[language])).toBeOnTheScreen();
    });
  });
});
