export function buildPhoto(overrides) {
  return {
    id: 'raven-lines',
    url: '/files/raven.webp',
    thumbnail_url: '/files/raven-thumbnail.webp',
    width: 1200,
    height: 800,
    caption_fr: 'Les descentes du Corbeau',
    caption_en: 'The Raven descents',
    ...overrides,
  };
}

/** By default, a 700 m descent that runs due east along latitude 48.6. */
export function buildRoute(overrides) {
  const photos = overrides?.photos ?? [buildPhoto()];
  return {
    id: 'raven-couloir',
    sector_id: 'grands-cirques',
    name_fr: 'Couloir du Corbeau',
    name_en: 'Raven Couloir',
    kind: 'descent',
    difficulty: 4,
    ates: 'complex',
    characteristics_fr: 'Entrée cornichée.',
    characteristics_en: 'Corniced entrance.',
    elevation_gain_m: 0,
    elevation_loss_m: 380,
    length_km: 0.7,
    max_slope_deg: 46,
    aspect: 'E',
    profile: [
      [0, 1064, 20],
      [350, 850, 46],
      [700, 684, 12],
    ],
    cells: ['E_alpine', 'E_treeline'],
    overhead_cells: [],
    in_forecast_area: true,
    geometry: {
      type: 'LineString',
      coordinates: [
        [-63, 48.6],
        [-62.9905, 48.6],
      ],
    },
    photo_ids: photos.map(({ id }) => id),
    photos,
    premium: true,
    updated_at: '2026-12-01T12:00:00Z',
    ...overrides,
  };
}

export function buildRoutesResponse(routes = [buildRoute()], overrides) {
  return { routes, deleted_ids: [], cursor: '1', is_complete: true, ...overrides };
}
