import AppText from '../../../components/ui/AppText';
import ProgressBar from '../../../components/ui/ProgressBar';
import { buildSectorFixture } from '../../builders/sectors';
import { pressRole } from '../../support/pressElement';
import { flushUpdates } from '../../support/renderApp';
import { renderOfflineMaps } from '../../support/renderOfflineMaps';

jest.mock('../../../components/ui/AppText', () =>
  jest.fn(jest.requireActual('../../../components/ui/AppText').default),
);
jest.mock('../../../components/ui/ProgressBar', () => jest.fn());

const FRAME_DURATION_MS = 16;

/** Holds a 1 MB download at 20%. Resolves to a function that delivers one chunk in one frame. */
async function startControlledDownload() {
  const { services } = await renderOfflineMaps([
    buildSectorFixture({ fileSizes: { 'large.webp': 991_000 } }),
    buildSectorFixture({ id: 'frimas', name: 'Mont Frimas' }),
  ]);
  const streamRange = jest
    .spyOn(services.fileClient, 'streamRange')
    .mockReturnValue(new Promise(() => {}));
  await pressRole('button', 'Download Grands Cirques');
  const { onChunk } = streamRange.mock.calls[0].at(-1);
  const deliverChunk = (byteCount) =>
    flushUpdates(async () => {
      await onChunk(new Uint8Array(byteCount));
      jest.advanceTimersByTime(FRAME_DURATION_MS);
    });
  await deliverChunk(200_000);
  // The navigators render once more after their own timers.
  await flushUpdates(() => jest.advanceTimersByTime(1000));
  jest.clearAllMocks();
  return deliverChunk;
}

it('renders nothing for a chunk that leaves the percentage unchanged', async () => {
  const deliverChunk = await startControlledDownload();

  await deliverChunk(5000);

  expect(AppText).not.toHaveBeenCalled();
  expect(ProgressBar).not.toHaveBeenCalled();
});

it('renders one text and one bar for a chunk that changes the percentage', async () => {
  const deliverChunk = await startControlledDownload();

  await deliverChunk(10_000);

  expect(AppText).toHaveBeenCalledTimes(1);
  expect(ProgressBar).toHaveBeenCalledTimes(1);
});
