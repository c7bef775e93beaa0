import { findNearestSector } from '../domain/mapQueries';
import useResourceData from './useResourceData';

/** Returns the name of the sector at `point`, or null. Of overlapping sectors, the nearest applies. */
export default function useSectorNameAt(point) {
  const sectors = useResourceData('sectors')?.sectors ?? [];
  return findNearestSector(point, sectors, 0)?.name ?? null;
}
