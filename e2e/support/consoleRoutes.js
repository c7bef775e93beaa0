import { readFileSync } from 'node:fs';

const SAMPLE_ROUTES = JSON.parse(readFileSync('dev/sample-range/routes.geojson', 'utf8')).features;

/** Returns a GPX file with a track per name. The tracks follow neighbouring sample descents. */
export function buildGpxFile(trackNames) {
  const descents = SAMPLE_ROUTES.filter(({ properties }) => properties.kind === 'descent');
  const tracks = trackNames.map((name, index) => {
    const points = descents[index].geometry.coordinates.map(
      ([longitude, latitude]) => `<trkpt lon="${longitude}" lat="${latitude}"/>`,
    );
    return `<trk><name>${name}</name><trkseg>${points.join('')}</trkseg></trk>`;
  });
  const gpx = `<gpx xmlns="http://www.topografix.com/GPX/1/1">${tracks.join('')}</gpx>`;
  return { name: 'tour.gpx', mimeType: 'application/gpx+xml', buffer: Buffer.from(gpx) };
}

export async function uploadLineFile(page, file) {
  await page.locator('#file').setInputFiles(file);
  await page.locator('button[form="form"]').click();
}
