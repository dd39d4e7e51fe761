import { VisitPage } from '../pages/VisitPage';
import { createDevice } from './device';
import { launchAtRoute } from './launchApp';
import {
  buildChecklistItem,
  buildProject,
  buildVisit,
  seedRecords,
} from './records';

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

/** Launches a new device on `visit`. `records` adds tables or replaces them. */
export async function openVisit(records = {}, deviceOptions = {}) {
  const device = createDevice(deviceOptions);
  await seedRecords(device, {
    projects: [project],
    visits: [visit],
    ...records,
  });
  const page = await launchAtRoute(
    device,
    'VisitDetail',
    { visitId: visit.id },
    VisitPage,
  );
  return { device, page };
}

/** Holds each statement that matches `pattern` until the returned function is called. */
export function holdStatements(device, pattern) {
  let release;
  const released = new Promise(resolve => {
    release = resolve;
  });
  device.beforeStatement = sql => pattern.test(sql) && released;
  return release;
}

/** Fails each statement that matches `pattern` until the returned function is called. */
export function failStatements(
  device,
  pattern,
  error = new Error('disk I/O error'),
) {
  device.beforeStatement = sql => {
    if (pattern.test(sql)) {
      throw error;
    }
  };
  return () => {
    device.beforeStatement = () => undefined;
  };
}
