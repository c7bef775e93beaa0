export function buildGuidePage(overrides) {
  const images = overrides?.images ?? [];
  return {
    id: 'access',
    chapter: 1,
    order: 1,
    title_fr: 'Accès',
    title_en: 'Access',
    body_fr: 'Une seule route.',
    body_en: 'There is one road.',
    image_ids: images.map(({ id }) => id),
    images,
    ...overrides,
  };
}

const CHAPTERS = [
  { number: 1, title_fr: 'Bienvenue', title_en: 'Welcome' },
  { number: 2, title_fr: 'Le terrain', title_en: 'Terrain' },
];

export function buildGuideResponse(pages = [buildGuidePage()]) {
  return {
    chapters: CHAPTERS.filter(({ number }) => pages.some((page) => page.chapter === number)),
    pages,
  };
}
