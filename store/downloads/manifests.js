import { DownloadError } from '../../domain/downloadError';
import { manifestSchema } from './records';
import { selectKnownManifest } from './selectors';

/** Resolves to the sector's current manifest, by a conditional request if one is known. */
export function fetchManifest(sectorId, signal) {
  return async (_dispatch, getState, { api }) => {
    const knownManifest = selectKnownManifest(getState(), sectorId);
    const options = { pathParameters: { id: sectorId }, etag: knownManifest?.etag, signal };
    const response = await api.getJson('/sectors/{id}/manifest', options).catch((error) => {
      // A captive portal's page has no error status, so it counts as a lost connection.
      throw new DownloadError(error.response ? 'server' : 'connection', error.message);
    });
    if (response.isNotModified) return knownManifest;
    if (!manifestSchema.is(response.data)) {
      throw new DownloadError('server', `The manifest of sector "${sectorId}" has an invalid key.`);
    }
    return { ...response.data, etag: response.etag };
  };
}
