// Runs on the in-memory mock of the native module that expo-file-system publishes.

import { File, Paths } from 'expo-file-system';

import { deviceFiles as files } from '../../services/files';

const PATH = 'records/a.json';

afterEach(() => {
  jest.restoreAllMocks();
  Paths.document.list().forEach((entry) => entry.delete());
});

/** Stops `writeText(PATH, text)` in the File method `methodName`, after `partialEffect`. */
async function interruptWrite(text, methodName, partialEffect) {
  jest.spyOn(File.prototype, methodName).mockImplementationOnce((argument) => {
    partialEffect?.(argument);
    throw new Error('Terminated.');
  });
  await expect(files.writeText(PATH, text)).rejects.toThrow('Terminated.');
}

const interruptMove = (text) =>
  interruptWrite(text, 'moveSync', (destination) => destination.delete());

it('reads an absent file as null, with size 0', async () => {
  expect(await files.readText(PATH)).toBeNull();
  expect(await files.getSize(PATH)).toBe(0);
});

it('appends to a file and moves it to a new directory', async () => {
  await files.appendBytes('partial/a', Uint8Array.of(65));
  await files.appendBytes('partial/a', Uint8Array.of(66));

  await files.moveFile('partial/a', 'stored/a');

  expect(await files.readText('stored/a')).toBe('AB');
  expect(await files.listSizes('partial')).toEqual({});
});

describe('an interrupted replacement', () => {
  beforeEach(() => files.writeText(PATH, 'first'));

  it('keeps the previous text if it stops during the write', async () => {
    await interruptWrite('second', 'write');

    expect(await files.readText(PATH)).toBe('first');
  });

  it('keeps the new text if it stops during the move', async () => {
    await interruptMove('second');

    expect(await files.readText(PATH)).toBe('second');
    expect(await files.listSizes('records')).toEqual({ 'a.json': 6 });
  });

  it('keeps that text through a second interruption', async () => {
    await interruptMove('second');

    await interruptWrite('third', 'write');

    expect(await files.readText(PATH)).toBe('second');
  });

  it('leaves nothing after a deletion', async () => {
    await interruptWrite('second', 'write');

    await files.deleteFile(PATH);

    expect(await files.listSizes('records')).toEqual({});
  });
});
