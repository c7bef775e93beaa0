// Three-way merge of form values: objects from field name to its list of submitted strings.

const isProblemField = (name) => name.startsWith('problems-');

export const isProblemType = (name) => /^problems-\d+-type$/.test(name);

export function listChangedNames(first, second) {
  return Object.keys({ ...first, ...second }).filter(
    (name) => JSON.stringify(first[name]) !== JSON.stringify(second[name]),
  );
}

/**
 * Merges two versions that derive from `base`. A field that both changed, to different values,
 * takes the value of `preferred` and is listed in `conflictingNames`.
 */
export function mergeValues(base, preferred, other) {
  const preferredChanges = listChangedNames(base, preferred);
  const otherChanges = listChangedNames(base, other);
  const getUnit = createUnitSelector([...preferredChanges, ...otherChanges]);
  const preferredUnits = new Set(preferredChanges.map(getUnit));
  const otherUnits = new Set(otherChanges.map(getUnit));

  const isPreferred = (name) => preferredUnits.has(getUnit(name));
  const entries = [
    ...Object.entries(other).filter(([name]) => !isPreferred(name)),
    ...Object.entries(preferred).filter(([name]) => isPreferred(name)),
  ];
  return {
    values: Object.fromEntries(entries),
    conflictingNames: listChangedNames(preferred, other).filter(
      (name) => isPreferred(name) && otherUnits.has(getUnit(name)),
    ),
  };
}

/**
 * Field names hold positions. After a problem moves or the first date changes, one name means
 * different items in the two versions, so all the problems, or all the days, merge as one unit.
 */
function createUnitSelector(changedNames) {
  const hasMovedProblems = changedNames.some(isProblemType);
  const hasMovedDays = changedNames.includes('first_date');
  return (name) => {
    if (hasMovedProblems && isProblemField(name)) return 'problems';
    if (hasMovedDays && name.startsWith('days-')) return 'first_date';
    return name;
  };
}
