import { createDeviceWith } from './device';
import { buildChecklistItem, buildProject, buildVisit } from './records';

export const project = buildProject();
export const visit = buildVisit(project);

/** Items of `visit`, in order. Each of `items` is a label, or the fields of an item. */
export function buildItems(items) {
  return items.map((item, sortOrder) =>
    buildChecklistItem(visit, {
      sortOrder,
      ...(typeof item === 'string' ? { label: item } : item),
    }),
  );
}

/** A phone that holds `project` and `visit`. `records` adds tables or replaces them. */
export function createDeviceWithVisit(records = {}, options = {}) {
  return createDeviceWith(
    { projects: [project], visits: [visit], ...records },
    options,
  );
}
