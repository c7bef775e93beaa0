import fc from 'fast-check';

import { createBlockReader, describeMapSource } from '../../domain/mapArchives';
import { buildRangeMap } from '../builders/map';
import { buildFileContent, buildSectorFixture } from '../builders/sectors';

const ARCHIVE = { key: 'vector.pmtiles', size_bytes: 600_000 };
const CONTENT = buildFileContent(ARCHIVE.key, ARCHIVE.size_bytes);

const createFetchRange = () =>
  jest.fn(async (_key, offset, length) => CONTENT.slice(offset, offset + length));

describe('createBlockReader', () => {
  it('returns the bytes of any range, up to the end of the archive', async () => {
    const readBytes = createBlockReader(createFetchRange());

    await fc.assert(
      fc.asyncProperty(fc.nat(599_999), fc.nat(600_000), async (offset, length) => {
        const bytes = await readBytes(ARCHIVE, offset, length);
        expect(Buffer.compare(bytes, CONTENT.subarray(offset, offset + length))).toBe(0);
      }),
      { seed: 1 },
    );
  });

  it('requests each aligned block once', async () => {
    const fetchRange = createFetchRange();
    const readBytes = createBlockReader(fetchRange);

    await Promise.all([readBytes(ARCHIVE, 300_000, 10), readBytes(ARCHIVE, 524_280, 10)]);

    expect(fetchRange.mock.calls).toEqual([
      ['vector.pmtiles', 262_144, 262_144],
      ['vector.pmtiles', 524_288, 75_712],
    ]);
  });

  it('requests a block again after a failure', async () => {
    const readBytes = createBlockReader(
      createFetchRange().mockRejectedValueOnce(new Error('Offline.')),
    );
    await expect(readBytes(ARCHIVE, 0, 4)).rejects.toThrow('Offline.');

    expect(await readBytes(ARCHIVE, 0, 4)).toEqual(CONTENT.slice(0, 4));
  });
});

describe('describeMapSource', () => {
  it('ends at the last zoom of a sector that is older than the range’s map', () => {
    const rangeMap = buildRangeMap();
    rangeMap.archives.slope.max_zoom = 15;

    const { archives } = describeMapSource(rangeMap, [buildSectorFixture().manifest]);

    expect(archives.slope).toMatchObject({ key: 'range-slope.pmtiles', max_zoom: 14 });
  });

  it('is null without a map or a sector', () => {
    expect(describeMapSource(null, [])).toBeNull();
  });
});
