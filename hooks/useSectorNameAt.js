import { computeDistance, getBoundsCenter, isPointInBounds } from '../domain/geometry';
import useResourceData from './useResourceData';

/** Returns the name of the sector at `point`, or null. Of overlapping sectors, the nearest applies. */
export default function useSectorNameAt(point) {
  const sectors = useResourceData('sectors')?.sectors ?? [];
  const getCenterDistance = (sector) => computeDistance(point, getBoundsCenter(sector.bbox));
  const [nearestSector] = sectors
    .filter((sector) => isPointInBounds(point, sector.bbox))
    .sort((first, second) => getCenterDistance(first) - getCenterDistance(second));
  return nearestSector?.name ?? null;
}
