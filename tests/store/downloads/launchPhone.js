import { PARTIAL_DIRECTORY, STORED_DIRECTORY } from '../../../domain/downloads';
import { selectSectorDownload } from '../../../store/downloads/selectors';
import { requestDownloads } from '../../../store/downloads/thunks';
import { refreshResources } from '../../../store/resources/thunks';
import { startAppProcess } from '../../support/appProcess';
import { createTestEnvironment } from '../../support/createTestEnvironment';
import { publishSectors } from '../../support/publishSectors';

const DEFAULT_SECTOR_ID = 'grands-cirques';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

/** Starts the store on a test environment whose servers publish the sector `fixtures`. */
export async function launchPhone(fixtures, environmentOptions) {
  const environment = createTestEnvironment(environmentOptions);
  const { services } = environment;
  publishSectors(environment, fixtures);
  let appProcess = await startAppProcess(services);

  async function dispatch(action) {
    const result = await appProcess.dispatch(action);
    await advanceTime();
    return result;
  }

  await dispatch(refreshResources(['sectors']));
  return {
    ...environment,
    dispatch,
    download: (sectorId = DEFAULT_SECTOR_ID) => dispatch(requestDownloads([sectorId])),
    getState: () => appProcess.getState(),
    getDownload: (sectorId = DEFAULT_SECTOR_ID) =>
      selectSectorDownload(appProcess.getState(), sectorId),
    listStoredKeys: async () =>
      Object.keys(await services.files.listSizes(STORED_DIRECTORY)).sort(),
    listPartialSizes: () => services.files.listSizes(PARTIAL_DIRECTORY),
    /** Returns the file requests since the previous call. */
    takeFileRequests: () => environment.fileServer.requests.splice(0),
    async publish(...newFixtures) {
      publishSectors(environment, newFixtures);
      await dispatch(refreshResources(['sectors']));
    },
    async restart() {
      appProcess.terminate();
      appProcess = await startAppProcess(services);
      await advanceTime();
    },
  };
}
