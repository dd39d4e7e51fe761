import type { TFunction } from 'i18next';
import type { LinkedProject } from '../../domain/directory';
import { isolateText } from '../../i18n/bidi';
import { formatList } from '../../i18n/formatText';

const MAX_NAMED_PROJECT_COUNT = 4;

/** What deleting a person does: the first of their projects by name, and the rest as a count. */
export function describePersonDeletion(
  projects: readonly LinkedProject[],
  t: TFunction,
): string {
  const message = t('people.delete.message');
  if (projects.length === 0) {
    return message;
  }
  const items: string[] = projects
    .slice(0, MAX_NAMED_PROJECT_COUNT)
    .map(({ name }) =>
      t('people.delete.projectName', { name: isolateText(name) }),
    );
  const count = projects.length - items.length;
  if (count > 0) {
    items.push(t('people.delete.otherProjects', { count }));
  }
  return `${t('people.delete.linked', { projects: formatList(items, t) })}\n\n${message}`;
}
