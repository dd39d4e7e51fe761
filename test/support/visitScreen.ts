import { VisitPage } from '../pages/VisitPage';
import { launchAtRoute } from './launchApp';
import { createDeviceWithVisit, visit } from './visit';

/** Launches a new device on `visit`. */
export async function openVisit(records = {}, deviceOptions = {}) {
  const device = await createDeviceWithVisit(records, deviceOptions);
  const page = await launchAtRoute(
    device,
    'VisitDetail',
    { visitId: visit.id },
    VisitPage,
  );
  return { device, page };
}
