import type { DocumentChange, PublicationPlan } from './publisher';

const formatChange = ({ path, isNew, fields }: DocumentChange): string => {
  if (isNew) return `add     ${path}`;
  const fieldNames = Object.entries(fields).map(([name, value]) =>
    value === undefined ? `${name} cleared` : name
  );
  return `change  ${path} (${fieldNames.join(', ')})`;
};

export const formatPublication = ({ changes, unchangedCount }: PublicationPlan): string => {
  const addedCount = changes.filter(change => change.isNew).length;
  const courseIds = new Set(changes.flatMap(change => change.courseIds));
  return [
    ...changes.map(formatChange),
    ...[...courseIds].map(courseId => `raise   courses/${courseId} (contentVersion)`),
    `${addedCount} added, ${changes.length - addedCount} changed, ${unchangedCount} unchanged.`,
  ].join('\n');
};
