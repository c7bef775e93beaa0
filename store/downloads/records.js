// One document per sector, { savedSector, request }, so that a damaged one affects no other.

import { array, enums, nullable, number, pattern, record, string, type } from 'superstruct';

import { FAILURE_REASONS } from '../../domain/downloadError';
import { readDocument, writeDocument } from '../documents';
import { createRequest } from './slice';

const RECORD_DIRECTORY = 'downloads/sectors';

// A key becomes a file name, so it must not contain a path.
const fileKeySchema = pattern(string(), /^\w[\w.-]*$/);

// Only the fields that the app reads: a later API schema must not invalidate a saved sector.
export const manifestSchema = type({
  version: string(),
  size_bytes: number(),
  archives: record(string(), type({ key: fileKeySchema, size_bytes: number() })),
  files: array(type({ key: fileKeySchema, size_bytes: number(), md5: string() })),
});

const recordSchema = type({
  savedSector: nullable(type({ name: string(), manifest: manifestSchema, downloadedAt: number() })),
  request: nullable(
    type({
      name: string(),
      estimatedBytes: number(),
      manifest: nullable(manifestSchema),
      failureReason: nullable(enums(FAILURE_REASONS)),
    }),
  ),
});

function getRecordDocument(sectorId) {
  return {
    name: `${RECORD_DIRECTORY}/${sectorId}`,
    isLarge: true,
    isValid: (value) => recordSchema.is(value),
  };
}

/** An unreadable record becomes a request, which finds the sector's files again. */
async function readRecord(services, sectorId) {
  const storedRecord = await readDocument(services, getRecordDocument(sectorId));
  return storedRecord ?? { request: { ...createRequest(sectorId, 0), isRecordLost: true } };
}

/** Resolves to the slice's `savedSectors` and `requests`. */
export async function readRecords(services) {
  const savedSectors = {};
  const requests = {};
  for (const fileName of Object.keys(await services.files.listSizes(RECORD_DIRECTORY))) {
    const sectorId = fileName.replace(/\.json$/, '');
    const { savedSector, request } = await readRecord(services, sectorId);
    if (savedSector) savedSectors[sectorId] = savedSector;
    if (request) requests[sectorId] = request;
  }
  return { savedSectors, requests };
}

/** Replaces the record atomically, or deletes an empty one. Resolves to whether it was stored. */
export async function writeRecord(services, sectorId, { savedSector, request }) {
  const document = getRecordDocument(sectorId);
  if (savedSector || request) return writeDocument(services, document, { savedSector, request });
  await services.files.deleteFile(`${document.name}.json`);
  return true;
}
