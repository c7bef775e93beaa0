import assert from 'node:assert/strict';

import fc from 'fast-check';

import { getPartialPath, getStoredPath } from '../../../domain/downloads';
import {
  selectAreDownloadsRestored,
  selectQueuedSectorIds,
  selectRequest,
  selectSavedSector,
  selectSectorDownload,
} from '../../../store/downloads/selectors';
import { FILE_FAULTS } from '../../support/fileServerStandIn';
import { SECTOR_IDS, startSimulation, VERSIONS } from './simulation';

const SEED = 20270113;
const SCHEDULE_COUNT = 1000;
const MAX_STEP_COUNT = 5000;
const TEXT_PATHS = ['resources/routes.json', 'resources/ates.json', 'resources/guide.json'];

const sectorId = fc.constantFrom(...SECTOR_IDS);

function defineEvent(weight, type, fields) {
  // `stepCount` operations run before the next event, which can therefore occur at any await.
  const arbitrary = fc.record({ type: fc.constant(type), stepCount: fc.nat(45), ...fields });
  return { weight, arbitrary };
}

const eventArbitrary = fc.oneof(
  defineEvent(8, 'download', { sectorId }),
  defineEvent(1, 'cancel', { sectorId }),
  defineEvent(1, 'delete', { sectorId }),
  defineEvent(3, 'terminate'),
  defineEvent(1, 'foreground'),
  defineEvent(2, 'recover'),
  defineEvent(1, 'setOffline', { isEnabled: fc.boolean() }),
  defineEvent(1, 'setDiskFull', { isEnabled: fc.boolean() }),
  defineEvent(1, 'failManifest', { sectorId, response: fc.constantFrom(500, '<html>') }),
  defineEvent(3, 'publish', { version: fc.nat(VERSIONS.length - 1), shouldPrune: fc.boolean() }),
  defineEvent(4, 'failFiles', {
    faultName: fc.constantFrom(...Object.keys(FILE_FAULTS)),
    requestCount: fc.constantFrom(1, 3, 20),
  }),
);

const scheduleArbitrary = fc.noBias(
  fc.record({
    events: fc.array(eventArbitrary, { minLength: 4, maxLength: 16, size: 'max' }),
    operationIndexes: fc.array(fc.nat(11), { minLength: 23, maxLength: 23 }),
  }),
);

const listKeys = (owner) => owner?.manifest?.files.map(({ key }) => key) ?? [];

function assertSectorVerifies({ getState, fileContents }, id) {
  const { version } = selectSavedSector(getState(), id).manifest;
  const { contents } = VERSIONS.flat().find(({ manifest }) => manifest.version === version);
  for (const [key, expectedContent] of Object.entries(contents)) {
    const content = Buffer.concat(fileContents.get(getStoredPath(key)) ?? []);
    assert(content.equals(expectedContent), `"${id}" is usable, but "${key}" differs.`);
  }
  assert(
    TEXT_PATHS.every((path) => fileContents.has(path)),
    `"${id}" is usable without its text.`,
  );
}

function assertNoFileIsLeaked({ getState, fileContents }) {
  const savedKeys = SECTOR_IDS.flatMap((id) => listKeys(selectSavedSector(getState(), id)));
  const queuedKeys = selectQueuedSectorIds(getState()).flatMap((id) =>
    listKeys(selectRequest(getState(), id)),
  );
  const expectedPaths = [
    ...[...savedKeys, ...queuedKeys].map(getStoredPath),
    ...queuedKeys.map(getPartialPath),
  ];
  for (const path of fileContents.keys()) {
    assert(path.endsWith('.json') || expectedPaths.includes(path), `No sector needs "${path}".`);
  }
}

/** Returns a function that applies an event and checks the invariants after each step. */
function createEventRunner(simulation) {
  const usableIds = new Set();

  function assertUsableSectorsWork() {
    if (!selectAreDownloadsRestored(simulation.getState())) return;
    for (const id of SECTOR_IDS) {
      const { isUsable } = selectSectorDownload(simulation.getState(), id);
      if (isUsable) {
        assertSectorVerifies(simulation, id);
        usableIds.add(id);
      }
      if (simulation.deletingIds.has(id)) usableIds.delete(id);
      assert(isUsable || !usableIds.has(id), `"${id}" became unusable without a deletion.`);
    }
  }

  /** Without `stepCount`, runs until the app is idle. */
  return async function runEvent({ stepCount = Infinity, ...event }) {
    await simulation.applyEvent(event);
    if (event.type === 'delete') usableIds.delete(event.sectorId);
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
      assert(stepIndex < MAX_STEP_COUNT, 'The app never becomes idle.');
      const isIdle = !(await simulation.runStep());
      assertUsableSectorsWork();
      if (isIdle) return assertNoFileIsLeaked(simulation);
    }
  };
}

async function runSchedule({ events, operationIndexes }) {
  let operationCount = 0;
  const simulation = await startSimulation((pendingCount) => {
    operationCount += 1;
    return operationIndexes[operationCount % operationIndexes.length] % pendingCount;
  });
  const runEvent = createEventRunner(simulation);
  await runEvent({ type: 'foreground' });

  for (const event of events) await runEvent(event);

  await runEvent({ type: 'recover' });
  assert.deepEqual([...selectQueuedSectorIds(simulation.getState())], []);

  for (const id of SECTOR_IDS) await runEvent({ type: 'delete', sectorId: id });
  assert.deepEqual(
    [...simulation.fileContents.keys()].filter((path) => path.startsWith('downloads/')),
    [],
  );
}

it('keeps every ready sector intact and leaks no file in 1,000 random schedules', async () => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});

  await fc.assert(fc.asyncProperty(scheduleArbitrary, runSchedule), {
    seed: SEED,
    numRuns: SCHEDULE_COUNT,
  });
});
