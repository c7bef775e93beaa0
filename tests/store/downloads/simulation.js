// Runs the real download code one operation at a time, in an order that the caller chooses.

import { setImmediate } from 'node:timers/promises';

import { cancelDownload, deleteSector, requestDownloads } from '../../../store/downloads/thunks';
import { refreshResources } from '../../../store/resources/thunks';
import { buildSectorFixture } from '../../builders/sectors';
import { startAppProcess } from '../../support/appProcess';
import { createTestEnvironment } from '../../support/createTestEnvironment';
import { publishSectors } from '../../support/publishSectors';

export const SECTOR_IDS = ['north', 'south'];

/** The fixtures of each version. A version changes one archive and the image that both share. */
export const VERSIONS = [0, 1, 2].map((version) =>
  SECTOR_IDS.map((id) =>
    buildSectorFixture({
      id,
      archiveKeys: { vector: `${id}-vector-${version}.pmtiles` },
      fileSizes: {
        [`${id}-elevation.pmtiles`]: 1500,
        [`${id}-slope.pmtiles`]: 500,
        'cover.webp': 500,
        [`guide-${version}.webp`]: 1500,
      },
    }),
  ),
);

/** While `isDiskFull()`, a write fails, and an append fails after half of its bytes. */
function addFullDisk(files, isDiskFull) {
  return {
    ...files,
    async appendBytes(path, bytes) {
      if (!isDiskFull()) return files.appendBytes(path, bytes);
      await files.appendBytes(path, bytes.slice(0, bytes.length / 2));
      throw new Error('ENOSPC');
    },
    async writeText(path, text) {
      if (isDiskFull()) throw new Error('ENOSPC');
      return files.writeText(path, text);
    },
  };
}

/** `selectIndex(count)` chooses which of the `count` pending operations runs next. */
export async function startSimulation(selectIndex) {
  const environment = createTestEnvironment();
  const { services, switches, server, fileServer } = environment;
  const pendingOperations = [];
  const deletingIds = new Set();
  let pendingFaults = [];
  let isDiskFull = false;
  let currentVersion = 0;
  let appProcess;

  async function launchProcess() {
    appProcess?.terminate();
    pendingOperations.length = 0;
    deletingIds.clear();
    appProcess = await startAppProcess(
      services,
      () => new Promise((resolve) => pendingOperations.push(resolve)),
    );
  }

  /** Runs one operation or timer. Resolves to false if there is none. */
  async function runStep() {
    if (pendingOperations.length > 0) {
      const [startOperation] = pendingOperations.splice(selectIndex(pendingOperations.length), 1);
      startOperation();
    } else if (jest.getTimerCount() > 0) {
      jest.advanceTimersToNextTimer();
    } else {
      return false;
    }
    await setImmediate();
    return true;
  }

  const eventHandlers = {
    download: ({ sectorId }) => void appProcess.dispatch(requestDownloads([sectorId])),
    cancel: ({ sectorId }) => void appProcess.dispatch(cancelDownload(sectorId)),
    delete({ sectorId }) {
      if (deletingIds.has(sectorId)) return;
      deletingIds.add(sectorId);
      appProcess.dispatch(deleteSector(sectorId)).then(() => deletingIds.delete(sectorId));
    },
    terminate: launchProcess,
    foreground: () => environment.setIsForeground(true),
    setOffline: ({ isEnabled }) => switches.setValues({ isOffline: isEnabled }),
    setDiskFull({ isEnabled }) {
      isDiskFull = isEnabled;
    },
    failFiles({ faultName, requestCount }) {
      pendingFaults = Array(requestCount).fill(faultName);
    },
    failManifest({ sectorId, response }) {
      server.responses[`/sectors/${sectorId}/manifest`] = response;
    },
    publish({ version, shouldPrune }) {
      currentVersion = version;
      if (shouldPrune) fileServer.contents.clear();
      publishSectors(environment, VERSIONS[version]);
      appProcess.dispatch(refreshResources(['sectors']));
    },
    recover() {
      pendingFaults = [];
      isDiskFull = false;
      publishSectors(environment, VERSIONS[currentVersion]);
      switches.setValues({ isOffline: false, isForeground: true });
    },
  };

  async function applyEvent(event) {
    await eventHandlers[event.type](event);
    await setImmediate();
  }

  services.files = addFullDisk(services.files, () => isDiskFull);
  fileServer.selectFault = () => pendingFaults.pop();
  await launchProcess();
  await applyEvent({ type: 'publish', version: 0 });

  return {
    applyEvent,
    runStep,
    deletingIds,
    fileContents: services.files.contents,
    getState: () => appProcess.getState(),
  };
}
