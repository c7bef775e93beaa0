import { fireEvent, screen } from '@testing-library/react-native';

import { buildGuidePage, buildGuideResponse } from '../../builders/guide';
import { pressText } from '../../support/pressElement';
import { flushUpdates, renderApp, restartApp } from '../../support/renderApp';

const GUIDE = buildGuideResponse([
  buildGuidePage(),
  buildGuidePage({ id: 'huts', order: 2, title_en: 'Huts', body_en: 'Latch the door.' }),
  buildGuidePage({
    id: 'wind',
    chapter: 2,
    title_en: 'Wind',
    body_en: 'Avoid the **Crête** today.',
  }),
]);
const HIGHLIGHT_STYLE = { backgroundColor: '#8FE0F7' };

const renderGuide = (path, response = GUIDE) =>
  renderApp({ path, responses: { '/guide': response } });

const typeQuery = (query) =>
  flushUpdates(() => fireEvent.changeText(screen.getByLabelText('Search the guidebook'), query));

async function renderGuideOffline() {
  const environment = await renderGuide('guide');
  await flushUpdates(() => environment.switches.setValues({ isOffline: true }));
  await restartApp(environment, 'guide');
}

describe('reading', () => {
  it('opens a page through its chapter', async () => {
    await renderGuide('guide');

    await pressText('Chapter 1 · 2 pages');
    await pressText('Huts');

    expect(screen.getByText('Latch the door.')).toBeVisible();
  });

  it('goes to the next page across chapters', async () => {
    await renderGuide('guide/pages/huts');

    await pressText('Next · Chapter 2');

    expect(screen.getByRole('heading', { name: 'Wind' })).toBeVisible();
    expect(screen.queryByText(/^Next/)).toBeNull();
  });

  it('goes to the previous page', async () => {
    await renderGuide('guide/pages/huts');

    await pressText('Previous');

    expect(screen.getByText('There is one road.')).toBeVisible();
  });

  it('continues at the last page after a restart', async () => {
    const environment = await renderGuide('guide/pages/huts');
    await restartApp(environment, 'guide');

    await pressText('Continue reading');

    expect(screen.getByText('Latch the door.')).toBeVisible();
  });

  it.each(['guide/pages/removed', 'guide/chapters/9'])(
    'leads from %s to the contents',
    async (path) => {
      await renderGuide(path);

      await pressText('See all chapters');

      expect(screen.getByText('Start reading')).toBeVisible();
    },
  );
});

describe('search', () => {
  it('highlights the match in an excerpt while offline', async () => {
    await renderGuideOffline();

    await typeQuery('crete');

    expect(screen.getByText('Avoid the Crête today.')).toBeVisible();
    expect(screen.getByText('Crête')).toHaveStyle(HIGHLIGHT_STYLE);
  });

  it('highlights the match in the opened page', async () => {
    await renderGuide('guide');
    await typeQuery('crete');

    await pressText('Wind');

    expect(screen.getByText('1 of 1')).toBeVisible();
    expect(screen.getByText('Crête')).toHaveStyle(HIGHLIGHT_STYLE);
  });

  it('says when nothing matches', async () => {
    await renderGuide('guide');

    await typeQuery('glacier');

    expect(screen.getByText('No page matches')).toBeVisible();
  });
});

describe('states', () => {
  it('shows a skeleton during the first request', async () => {
    await renderGuide('guide', () => new Promise(() => {}));

    expect(screen.getByLabelText('Loading')).toBeVisible();
  });

  it('says when no page is published', async () => {
    await renderGuide('guide', buildGuideResponse([]));

    expect(screen.getByText('The guidebook is on its way')).toBeVisible();
  });

  it('loads on Retry after an error', async () => {
    const { server } = await renderGuide('guide', 500);
    server.responses['/guide'] = GUIDE;

    await pressText('Retry');

    expect(screen.getByText('Welcome')).toBeVisible();
  });

  it('states the save time while offline', async () => {
    await renderGuideOffline();

    expect(screen.getByText('Offline · Saved at 09:00 on Wed Jan 13')).toBeVisible();
  });
});
