import { screen } from '@testing-library/react-native';

import { buildGuidePage, buildGuideResponse } from '../../builders/guide';
import { buildPhoto } from '../../builders/routes';
import { buildSectorFixture } from '../../builders/sectors';
import { listImageUris } from '../../support/imageUris';
import { pressRole, pressText } from '../../support/pressElement';
import { flushUpdates, renderApp, restartApp } from '../../support/renderApp';
import { renderSavedSector } from '../../support/renderOfflineMaps';

const PAGE_PATH = 'guide/pages/access';
const IMAGE_BODY = '![The hut](/files/raven.webp)';

const buildResponses = (body) => ({
  '/guide': buildGuideResponse([buildGuidePage({ body_en: body, images: [buildPhoto()] })]),
});

const renderPage = (body) => renderApp({ path: PAGE_PATH, responses: buildResponses(body) });

describe('offline, an image', () => {
  let environment;
  beforeEach(async () => {
    const fixture = buildSectorFixture({ fileSizes: { 'raven.webp': 2000 } });
    environment = await renderSavedSector(fixture, { responses: buildResponses(IMAGE_BODY) });
    await flushUpdates(() => environment.switches.setValues({ isOffline: true }));
  });

  it('renders from its local file without a console error', async () => {
    const logError = jest.spyOn(console, 'error');

    await restartApp(environment, PAGE_PATH);

    expect(listImageUris()).toEqual(['file:///documents/downloads/files/raven.webp']);
    expect(logError).not.toHaveBeenCalled();
  });

  it('resolves after the document directory has moved', async () => {
    environment.services.files.getUri = (path) => `file:///B/${path}`;

    await restartApp(environment, PAGE_PATH);

    expect(listImageUris()).toEqual(['file:///B/downloads/files/raven.webp']);
  });
});

it('opens an image full screen', async () => {
  await renderPage(IMAGE_BODY);

  await pressRole('button', 'The hut');

  expect(screen.getByRole('button', { name: 'Close' })).toBeVisible();
});

it('requests no image from another host', async () => {
  await renderPage('![The hut](https://images.example/hut.jpg)');

  expect(screen.getByText('The hut')).toBeVisible();
  expect(listImageUris()).toEqual([]);
});

it.each([
  ['HTML as text', '<b>Bold</b>', '<b>Bold</b>'],
  ['a sign that the font would merge into an arrow', 'At <-10', 'At <\u200C-10'],
  ['the start number of a list', '7. Dig', '7.'],
  ['numbers inside a bulleted list', '- Search\n  1. Probe', '1.'],
  ['a table', '| A | B |\n|---|---|\n| Hut | |', 'Hut'],
])('shows %s', async (_description, body, expectedText) => {
  await renderPage(body);

  expect(screen.getByText(expectedText)).toBeVisible();
});

it('joins the lines of a paragraph', async () => {
  await renderPage('One\ntwo');

  expect(screen.getByText('One two', { normalizer: (text) => text })).toBeVisible();
});

it('opens a link in another application', async () => {
  const { services } = await renderPage('[Courses](https://courses.example)');

  await pressText('Courses');

  expect(services.links.openUrl).toHaveBeenCalledWith('https://courses.example');
});
