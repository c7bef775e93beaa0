import { ASPECTS, BANDS, formatCell } from '../../domain/cells';

export function buildCells(aspects, bands) {
  return bands.flatMap((band) => aspects.map((aspect) => formatCell(aspect, band)));
}

/** `ratings` is [alpine, treeline, below]; each is 1 to 5, or the reason for a null rating. */
export function buildDay(date, ratings) {
  const day = { date };
  BANDS.forEach((band, index) => {
    const isRated = typeof ratings[index] === 'number';
    day[band] = isRated ? ratings[index] : null;
    day[`${band}_reason`] = isRated ? null : ratings[index];
  });
  return day;
}

export function buildProblem({
  cells = buildCells(['NE', 'E', 'SE'], ['alpine', 'treeline']),
  ...overrides
} = {}) {
  return {
    type: 'wind_slab',
    description_en:
      'Strong northwest wind has moved 18 cm of new snow into bowls and gullies. Slabs are thickest just below ridgelines.',
    description_fr:
      'Le fort vent du nord-ouest a transporté 18 cm de neige fraîche dans les cuvettes et les ravines. Les plaques sont plus épaisses juste sous les crêtes.',
    cells,
    aspects: ASPECTS.filter((aspect) => cells.some((cell) => cell.startsWith(`${aspect}_`))),
    elevations: BANDS.filter((band) => cells.some((cell) => cell.endsWith(`_${band}`))),
    likelihood: { min: 'likely', max: 'likely' },
    size: { min: 1, max: 2.5 },
    ...overrides,
  };
}

/** Issued on Tuesday 12 January 2027 at 18:00 in the range, and valid for 24 hours. */
export function buildBulletin(overrides) {
  return {
    id: '1',
    revision: 1,
    issued_at: '2027-01-12T23:00:00Z',
    valid_until: '2027-01-13T23:00:00Z',
    next_update_at: '2027-01-13T23:00:00Z',
    amended_at: null,
    amendment_en: '',
    amendment_fr: '',
    special_warning_en: '',
    special_warning_fr: '',
    confidence: 'moderate',
    headline_en: 'Fresh wind slabs on east-facing slopes near ridgetops',
    headline_fr: 'Nouvelles plaques à vent sur les versants est, près des crêtes',
    days: [
      buildDay('2027-01-13', [3, 3, 2]),
      buildDay('2027-01-14', [3, 2, 1]),
      buildDay('2027-01-15', [2, 2, 1]),
    ],
    problems: [buildProblem()],
    advice_en:
      'Stay off freshly loaded slopes below ridgelines.\nGive cornices a wide berth, above and below.\nShooting cracks mean the slab can slide.',
    advice_fr:
      'Évitez les pentes fraîchement chargées sous les crêtes.\nTenez-vous loin des corniches, dessus comme dessous.\nDes fissures qui se propagent indiquent que la plaque peut glisser.',
    avalanche_summary_en: 'A skier triggered a size 1.5 wind slab on an east slope on Tuesday.',
    avalanche_summary_fr:
      'Un skieur a déclenché une plaque à vent de taille 1,5 sur un versant est mardi.',
    snowpack_summary_en:
      'The new snow lies on firm, wind-pressed surfaces. The December crust is 60 to 90 cm down, with weak grains above it.',
    snowpack_summary_fr:
      'La neige fraîche repose sur des surfaces durcies par le vent. La croûte de décembre est enfouie sous 60 à 90 cm, surmontée de grains fragiles.',
    weather_summary_en: 'Flurries end on Wednesday morning. Cold and windy through Friday.',
    weather_summary_fr:
      'Les averses de neige cessent mercredi matin. Froid et venteux jusqu’à vendredi.',
    ...overrides,
  };
}

export function buildBulletinResponse(overrides) {
  return {
    time_zone: 'America/Toronto',
    season_ended: false,
    bulletin: buildBulletin(),
    ...overrides,
  };
}
