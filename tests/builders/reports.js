export function buildReport(overrides) {
  return {
    id: 'report-1',
    type: 'avalanche',
    title: 'Small slab in the east bowl',
    summary: 'A ski cut released a slab 20 cm deep just below the ridge.',
    observed_on: '2027-01-12',
    submitted_at: '2027-01-12T21:30:00Z',
    point: [-63, 48.6],
    photo_urls: ['/files/slab.webp'],
    thumbnail_urls: ['/files/slab-thumbnail.webp'],
    url: 'https://reports.example/report-1',
    ...overrides,
  };
}
