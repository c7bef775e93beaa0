import { STALL_TIMEOUT_MS } from '../../../services/fileClient';
import { cancelDownload } from '../../../store/downloads/thunks';
import { buildSectorFixture } from '../../builders/sectors';
import { advanceTime, launchPhone } from './launchPhone';

const ALL_RETRIES_DURATION_MS = 30_000;
const PORTAL_PAGE = '<html>Sign in</html>';
const PHOTO_KEYS = ['a', 'b', 'c', 'd', 'e', 'f', 'g'].map((name) => `${name}.webp`);
// Three archives of 3,000 bytes and seven photos of 2,000 bytes.
const SECTOR = buildSectorFixture({
  fileSizes: Object.fromEntries(PHOTO_KEYS.map((key) => [key, 2000])),
});

async function downloadWithFault(faultName, faultyKeys = ['g.webp']) {
  const phone = await launchPhone([SECTOR]);
  phone.fileServer.selectFault = ({ key }) => (faultyKeys.includes(key) ? faultName : undefined);
  await phone.download();
  return phone;
}

function removeFault(phone) {
  phone.fileServer.selectFault = () => undefined;
  phone.takeFileRequests();
}

it('requests each file once and becomes ready', async () => {
  const phone = await launchPhone([SECTOR]);

  await phone.download();

  expect(phone.takeFileRequests()).toHaveLength(10);
  expect(phone.getDownload()).toMatchObject({ status: 'ready', sizeBytes: 23_000 });
});

it('transfers four files at once', async () => {
  const phone = await downloadWithFault('stall', Object.keys(SECTOR.contents));

  expect(phone.takeFileRequests()).toHaveLength(4);
});

it('reports progress to the byte', async () => {
  const phone = await downloadWithFault('stall');

  expect(phone.getDownload()).toMatchObject({ receivedBytes: 22_000, totalBytes: 23_000 });
});

it('leaves no file after a cancellation', async () => {
  const phone = await downloadWithFault('stall');

  await phone.dispatch(cancelDownload('grands-cirques'));

  expect([...phone.services.files.contents.keys()]).toEqual([]);
});

describe('after an interruption', () => {
  it('requests only the rest of 3 files after a termination at 7 of 10', async () => {
    const phone = await downloadWithFault('stall', ['e.webp', 'f.webp', 'g.webp']);
    removeFault(phone);

    await phone.restart();

    expect(phone.takeFileRequests()).toEqual([
      { key: 'e.webp', offset: 1000, length: 1000 },
      { key: 'f.webp', offset: 1000, length: 1000 },
      { key: 'g.webp', offset: 1000, length: 1000 },
    ]);
    expect(phone.getDownload().status).toBe('ready');
  });

  it('is queued with its verified files when the server stalls after 1 kB', async () => {
    const phone = await downloadWithFault('stall');

    await advanceTime(STALL_TIMEOUT_MS);

    expect(phone.getDownload().status).toBe('queued');
    expect(await phone.listStoredKeys()).toHaveLength(9);
    expect(await phone.listPartialSizes()).toEqual({ 'g.webp': 1000 });
  });

  it.each([
    ['on foreground', (phone) => phone.setIsForeground(true)],
    ['at the next minute', (phone) => phone.setTime('2027-01-13T14:01:00Z')],
    [
      'on reconnect',
      (phone) => [true, false].forEach((isOffline) => phone.switches.setValues({ isOffline })),
    ],
  ])('resumes %s', async (_description, triggerResume) => {
    const phone = await downloadWithFault('disconnection');
    removeFault(phone);

    triggerResume(phone);
    await advanceTime();

    expect(phone.getDownload().status).toBe('ready');
  });

  it('resumes through a proxy that ignores Range', async () => {
    const phone = await downloadWithFault('disconnection');
    phone.fileServer.selectFault = () => 'ignoredRange';

    await phone.restart();

    expect(phone.getDownload().status).toBe('ready');
  });

  it('keeps its bytes behind a captive portal', async () => {
    const phone = await downloadWithFault('captivePortal');
    phone.server.responses['/sectors/grands-cirques/manifest'] = PORTAL_PAGE;

    await advanceTime(ALL_RETRIES_DURATION_MS);

    expect(phone.getDownload()).toMatchObject({ status: 'queued', receivedBytes: 21_000 });
  });
});

describe('after an error', () => {
  it.each([
    ['notFound', 'server'],
    ['serverError', 'server'],
    ['captivePortal', 'server'],
    ['truncatedBody', 'server'],
    ['wrongBytes', 'checksum'],
  ])('fails on a repeated %s and removes its files', async (faultName, failureReason) => {
    const phone = await downloadWithFault(faultName);

    await advanceTime(ALL_RETRIES_DURATION_MS);

    expect(phone.getDownload()).toMatchObject({ status: 'failed', failureReason });
    expect(await phone.listStoredKeys()).toEqual([]);
    expect(await phone.listPartialSizes()).toEqual({});
  });

  it('fails at the third error of one file, although other files arrive', async () => {
    const faultyKey = 'grands-cirques-slope.pmtiles';
    const phone = await downloadWithFault('serverError', [faultyKey]);

    await advanceTime(ALL_RETRIES_DURATION_MS);

    expect(phone.takeFileRequests().filter(({ key }) => key === faultyKey)).toHaveLength(3);
  });

  it('completes although the first request for each file fails', async () => {
    const phone = await launchPhone([SECTOR]);
    const unrequestedKeys = new Set(Object.keys(SECTOR.contents));
    phone.fileServer.selectFault = ({ key }) =>
      unrequestedKeys.delete(key) ? 'serverError' : undefined;

    await phone.download();
    await advanceTime(ALL_RETRIES_DURATION_MS);

    expect(phone.getDownload().status).toBe('ready');
  });

  it('recovers from one server error by itself', async () => {
    const phone = await downloadWithFault('serverError');
    removeFault(phone);

    await advanceTime(1000);

    expect(phone.getDownload().status).toBe('ready');
  });

  it('stays failed after a restart until the user retries', async () => {
    const phone = await downloadWithFault('serverError');
    await advanceTime(ALL_RETRIES_DURATION_MS);
    removeFault(phone);

    await phone.restart();
    expect(phone.getDownload().status).toBe('failed');

    await phone.download();
    expect(phone.getDownload().status).toBe('ready');
  });

  it('fails at once on a full disk', async () => {
    const phone = await launchPhone([SECTOR]);
    jest.spyOn(phone.services.files, 'appendBytes').mockRejectedValueOnce(new Error('ENOSPC'));

    await phone.download();

    expect(phone.getDownload()).toMatchObject({ status: 'failed', failureReason: 'storage' });
    expect(await phone.listStoredKeys()).toEqual([]);
  });

  it('requests no file of a manifest whose key is a path', async () => {
    const phone = await launchPhone([buildSectorFixture({ fileSizes: { '../routes.json': 10 } })]);

    await phone.download();
    await advanceTime(ALL_RETRIES_DURATION_MS);

    expect(phone.takeFileRequests()).toEqual([]);
    expect(phone.getDownload().status).toBe('failed');
  });
});
