import { selectReadyManifests, selectStoredBytes } from '../../../store/downloads/selectors';
import { deleteSector, verifySector } from '../../../store/downloads/thunks';
import { buildSectorFixture } from '../../builders/sectors';
import { advanceTime, launchPhone } from './launchPhone';

const CIRQUES = buildSectorFixture({ fileSizes: { 'shared.webp': 2000, 'raven.webp': 4 } });
const FRIMAS = buildSectorFixture({ id: 'frimas', fileSizes: { 'shared.webp': 2000 } });

async function launchWithSavedSectors() {
  const phone = await launchPhone([CIRQUES, FRIMAS]);
  await phone.download();
  await phone.download('frimas');
  phone.takeFileRequests();
  return phone;
}

describe('free space', () => {
  async function launchOfflineWithLargeSectors(freeBytes) {
    const fixtures = ['a', 'b'].map((id) => buildSectorFixture({ id, size_bytes: 100e6 }));
    const phone = await launchPhone(fixtures);
    phone.switches.setValues({ freeBytes, isOffline: true });
    return phone;
  }

  it('blocks 100 MB with 149 MB free', async () => {
    const phone = await launchOfflineWithLargeSectors(149e6);

    expect(await phone.download('a')).toEqual({ requiredBytes: 150e6, freeBytes: 149e6 });
    expect(phone.getDownload('a').status).toBe('none');
  });

  it('accepts 100 MB with 150 MB free', async () => {
    const phone = await launchOfflineWithLargeSectors(150e6);

    await phone.download('a');

    expect(phone.getDownload('a').status).toBe('queued');
  });

  it('counts the queued downloads', async () => {
    const phone = await launchOfflineWithLargeSectors(200e6);
    await phone.download('a');

    expect(await phone.download('b')).toEqual({ requiredBytes: 300e6, freeBytes: 200e6 });
  });
});

describe('shared files', () => {
  it('are stored once', async () => {
    const phone = await launchWithSavedSectors();

    expect(selectStoredBytes(phone.getState())).toBe(20_004);
  });

  it('stay when one of their sectors is deleted', async () => {
    const phone = await launchWithSavedSectors();

    await phone.dispatch(deleteSector('grands-cirques'));

    expect(await phone.listStoredKeys()).toEqual(Object.keys(FRIMAS.contents));
  });
});

describe.each([
  ['downloads/files/raven.webp', ['raven.webp']],
  ['downloads/files/grands-cirques-slope.pmtiles', ['grands-cirques-slope.pmtiles']],
  ['downloads/sectors/grands-cirques.json', []],
])('when %s is truncated', (path, expectedKeys) => {
  let phone;
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    phone = await launchWithSavedSectors();
    phone.switches.setValues({ isOffline: true });
    await phone.services.files.writeText(path, '{');
    await phone.restart();
  });

  it('reports only its sector as damaged', () => {
    expect(phone.getDownload().status).toBe('damaged');
    expect(phone.getDownload('frimas').status).toBe('ready');
  });

  it('repairs the sector on reconnect without requesting intact files', async () => {
    phone.switches.setValues({ isOffline: false });
    await advanceTime();

    expect(phone.getDownload().status).toBe('ready');
    expect(phone.takeFileRequests().map(({ key }) => key)).toEqual(expectedKeys);
  });
});

it('keeps the map of a sector whose photo is missing', async () => {
  const phone = await launchWithSavedSectors();
  phone.switches.setValues({ isOffline: true });
  await phone.services.files.deleteFile('downloads/files/raven.webp');

  await phone.restart();

  expect(selectReadyManifests(phone.getState())).toHaveLength(2);
});

it('replaces a corrupt file of the right size after a verification', async () => {
  const phone = await launchWithSavedSectors();
  await phone.services.files.writeText('downloads/files/raven.webp', 'xxxx');

  const isIntact = await phone.dispatch(verifySector('grands-cirques'));

  expect(isIntact).toBe(false);
  expect(phone.takeFileRequests()).toEqual([{ key: 'raven.webp', offset: 0, length: 4 }]);
});
