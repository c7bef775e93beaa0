import { mergeValues } from '../../server/neve/bulletins/assets/merge';

const BASE = {
  first_date: ['2027-01-13'],
  headline_en: ['Wind slabs'],
  'days-0-alpine-rating': ['3'],
  'problems-0-type': ['wind_slab'],
  'problems-0-size': ['1.0'],
  'problems-1-type': ['cornice'],
  'problems-1-size': ['1.0'],
};

const mergeChanges = (preferredChanges, otherChanges) =>
  mergeValues(BASE, { ...BASE, ...preferredChanges }, { ...BASE, ...otherChanges });

it('keeps a rating that only the other editor raised', () => {
  expect(mergeChanges({ headline_en: ['New'] }, { 'days-0-alpine-rating': ['4'] })).toEqual({
    values: { ...BASE, headline_en: ['New'], 'days-0-alpine-rating': ['4'] },
    conflictingNames: [],
  });
});

it('reports a field that the editors changed to different values', () => {
  const merge = mergeChanges({ 'days-0-alpine-rating': ['2'] }, { 'days-0-alpine-rating': ['4'] });

  expect(merge.conflictingNames).toEqual(['days-0-alpine-rating']);
});

it('accepts the same change from both editors', () => {
  const changes = { 'days-0-alpine-rating': ['4'] };

  expect(mergeChanges(changes, changes).conflictingNames).toEqual([]);
});

it('never gives the size of one problem to a problem that moved into its position', () => {
  const { values, conflictingNames } = mergeChanges(
    { 'problems-0-size': ['3.0'] },
    { 'problems-0-type': ['cornice'], 'problems-1-type': ['wind_slab'] },
  );

  expect(values).toEqual({ ...BASE, 'problems-0-size': ['3.0'] });
  expect(conflictingNames).toContain('problems-0-size');
});

it('reports a rating whose day the other editor moved', () => {
  const merge = mergeChanges({ 'days-0-alpine-rating': ['2'] }, { first_date: ['2027-01-14'] });

  expect(merge.conflictingNames).toEqual(['first_date', 'days-0-alpine-rating']);
});
