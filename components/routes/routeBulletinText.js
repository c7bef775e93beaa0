/** Names the matching problems, or the reason that there are none to name. */
export function summarizeRouteBulletin(t, { status, problems }) {
  if (status !== 'current') return t(`routes.bulletin.${status}.title`);
  if (problems.length === 0) return t('routes.bulletin.ratingsApply');
  const [firstName, ...otherNames] = new Set(
    problems.map(({ type }) => t(`bulletin.problemType.${type}`)),
  );
  return [firstName, ...otherNames.map((name) => name.toLowerCase())].join(', ');
}
