export function buildRange(overrides) {
  return {
    name: 'Monts Boréaux',
    time_zone: 'America/Toronto',
    bounds: [-63.2, 48.4, -62.8, 48.7],
    treeline_elevation_m: 800,
    alpine_elevation_m: 950,
    forecast_area: null,
    emergency_contacts: [],
    attributions: [],
    map: null,
    ...overrides,
  };
}
