import { groupCells } from '../../domain/bulletin';
import { ASPECTS, BANDS } from '../../domain/cells';

function formatList(t, items) {
  if (items.length === 1) return items[0];
  return t('bulletin.location.list', {
    items: items.slice(0, -1).join(', '),
    lastItem: items.at(-1),
  });
}

function describeCellGroup(t, { aspects, bands }) {
  const aspectNames = aspects.map((aspect) => t(`terms.aspect.${aspect}`));
  const bandNames = bands.map((band) => t(`bulletin.location.band.${band}`));
  const hasAllAspects = aspects.length === ASPECTS.length;
  const hasAllBands = bands.length === BANDS.length;
  return t(hasAllAspects ? 'bulletin.location.allAspects' : 'bulletin.location.someAspects', {
    aspects: formatList(t, aspectNames),
    bands: hasAllBands ? t('bulletin.location.allBands') : formatList(t, bandNames),
  });
}

/** Returns, for example, "NE, E and SE slopes, alpine and treeline." */
export function describeCells(t, cells) {
  if (cells.length === 0) return t('bulletin.location.unspecified');
  return groupCells(cells)
    .map((group) => describeCellGroup(t, group))
    .join(' ');
}

export function describeLikelihood(t, { min, max }) {
  const [minName, maxName] = [min, max].map((value) => t(`bulletin.likelihood.${value}`));
  return min === max ? minName : t('bulletin.range', { min: minName, max: maxName.toLowerCase() });
}

export function describeSize(t, formatNumber, { min, max }) {
  const formatSize = (size) => formatNumber(size, Number.isInteger(size) ? 0 : 1);
  if (min === max) return formatSize(min);
  return t('bulletin.range', { min: formatSize(min), max: formatSize(max) });
}
