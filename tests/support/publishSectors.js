const EMPTY_TEXT_RESPONSES = {
  '/routes': { routes: [], deleted_ids: [], cursor: '1', is_complete: true },
  '/ates': { zones: [], rated_area: null },
  '/guide': { chapters: [], pages: [] },
  '/closures': { closures: [] },
  '/bulletin': { time_zone: 'America/Toronto', season_ended: false, bulletin: null },
};

/**
 * Makes the results of buildSectorFixture downloadable from the environment's stand-in servers.
 * Files of earlier versions stay available. Text resources without a response get an empty one.
 */
export function publishSectors({ server, fileServer }, fixtures) {
  for (const [path, body] of Object.entries(EMPTY_TEXT_RESPONSES)) server.responses[path] ??= body;
  server.responses['/sectors'] = { sectors: fixtures.map(({ sector }) => sector) };
  for (const { manifest, contents } of fixtures) {
    server.responses[`/sectors/${manifest.sector_id}/manifest`] = manifest;
    for (const [key, content] of Object.entries(contents)) fileServer.contents.set(key, content);
  }
}
