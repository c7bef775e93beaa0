import useResourceData from './useResourceData';

/** @returns {import('../services/api/schema').SchemaSector | undefined} */
export default function useSectorById(sectorId) {
  return useResourceData('sectors')?.sectors.find(({ id }) => id === sectorId);
}
