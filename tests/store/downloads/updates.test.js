import { selectReadyManifests } from '../../../store/downloads/selectors';
import { cancelDownload, checkForUpdate } from '../../../store/downloads/thunks';
import { buildSectorFixture } from '../../builders/sectors';
import { advanceTime, launchPhone } from './launchPhone';

const VERSION_1 = buildSectorFixture({ fileSizes: { 'old.webp': 2000 } });
const VERSION_2 = buildSectorFixture({ fileSizes: { 'new.webp': 2000 } });

const listKeys = ({ contents }) => Object.keys(contents).sort();

async function launchWithUpdate() {
  const phone = await launchPhone([VERSION_1]);
  await phone.download();
  await phone.publish(VERSION_2);
  phone.takeFileRequests();
  return phone;
}

it('reports an update with the size of the difference', async () => {
  const phone = await launchWithUpdate();

  await phone.dispatch(checkForUpdate('grands-cirques'));

  expect(phone.getDownload()).toMatchObject({ isUpdateAvailable: true, updateBytes: 2000 });
});

it('transfers only the changed photo', async () => {
  const phone = await launchWithUpdate();

  await phone.download();

  expect(phone.takeFileRequests()).toEqual([{ key: 'new.webp', offset: 0, length: 2000 }]);
});

it('deletes the superseded files after an update', async () => {
  const phone = await launchWithUpdate();

  await phone.download();

  expect(await phone.listStoredKeys()).toEqual(listKeys(VERSION_2));
});

it('sends one conditional request for an unchanged sector', async () => {
  const phone = await launchPhone([VERSION_1]);
  await phone.download();
  phone.takeFileRequests();
  phone.server.requests.length = 0;

  await phone.download();

  expect(phone.takeFileRequests()).toEqual([]);
  expect(
    phone.server.requests.map(({ url, headers }) => [url, headers.has('If-None-Match')]),
  ).toEqual([['/sectors/grands-cirques/manifest', true]]);
});

describe('an update that stops at 50%', () => {
  let phone;
  beforeEach(async () => {
    phone = await launchWithUpdate();
    phone.fileServer.selectFault = ({ offset }) => (offset === 0 ? 'disconnection' : 'serverError');
    await phone.download();
  });

  it('leaves the saved version usable', () => {
    expect(phone.getDownload()).toMatchObject({ progress: 0.5, isUsable: true });
  });

  it('leaves the saved version on the map after it fails', async () => {
    await phone.restart();
    await advanceTime(30_000);

    expect(phone.getDownload().status).toBe('failed');
    expect(selectReadyManifests(phone.getState())).toMatchObject([VERSION_1.manifest]);
  });

  it('leaves only the saved version after a cancellation', async () => {
    await phone.dispatch(cancelDownload('grands-cirques'));

    expect(await phone.listPartialSizes()).toEqual({});
    expect(await phone.listStoredKeys()).toEqual(listKeys(VERSION_1));
  });
});

it('finishes on the new version if the server prunes the old one mid-download', async () => {
  const phone = await launchPhone([VERSION_1]);
  phone.fileServer.contents.delete('old.webp');
  await phone.download();

  await phone.publish(VERSION_2);
  await advanceTime(1000);

  expect(phone.getDownload()).toMatchObject({ status: 'ready', isUpdateAvailable: false });
  expect(await phone.listStoredKeys()).toEqual(listKeys(VERSION_2));
});
