export function buildClosure(overrides) {
  return {
    id: '1',
    kind: 'wildlife',
    title_fr: 'Habitat du caribou',
    title_en: 'Caribou habitat',
    text_fr: 'Une harde hiverne sur le plateau.',
    text_en: 'A herd is wintering on the plateau.',
    starts_on: '2027-01-10',
    ends_on: '2027-01-20',
    sector_id: 'grands-cirques',
    route_id: null,
    ...overrides,
  };
}
