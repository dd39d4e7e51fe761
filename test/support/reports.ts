import { normalizeText } from '../pages/Page';
import { createReport } from '../../src/usecases/reports/createReport';
import { createDeviceWith } from './device';
import { buildProject, buildVisit } from './records';

const CHARACTERS = { amp: '&', lt: '<', gt: '>', quot: '"', '#39': "'" };

/** What a reader sees in `html`, on one line. */
export function extractText(html) {
  const text = html
    .replace(/<head>[^]*<\/head>/, '')
    .replace(/<[^>]*>/g, ' ')
    .replace(/&(amp|lt|gt|quot|#39);/g, (_match, name) => CHARACTERS[name]);
  return normalizeText(text).replace(/\s+/g, ' ');
}

/** The last document that `device` converted to a PDF. */
export function getLastReport(device) {
  const { html } = device.services.pdfRenderer.calls.at(-1);
  const images = [...html.matchAll(/src="data:image\/\w+;base64,([^"]*)"/g)];
  return {
    html,
    text: extractText(html),
    images: images.map(([, base64]) => Buffer.from(base64, 'base64')),
  };
}

export async function printReport(device, subject) {
  const path = await createReport(device.runtime, subject);
  return { path, ...getLastReport(device) };
}

/** A device with one project and one visit. `buildTables` returns further records for them. */
export async function seedVisit({
  languageTag,
  projectFields,
  visitFields,
  buildTables = (_visit, _project) => ({}),
} = {}) {
  const project = buildProject(projectFields);
  const visit = buildVisit(project, visitFields);
  const tables = buildTables(visit, project);
  const device = await createDeviceWith(
    {
      projects: [project],
      visits: [visit],
      ...tables,
    },
    { languageTag },
  );
  return { device, project, visit, subject: { visitId: visit.id }, ...tables };
}

export async function printVisitReport(options) {
  const { device, subject } = await seedVisit(options);
  return printReport(device, subject);
}

export function buildMany(count, build) {
  return Array.from({ length: count }, (_item, index) => build(index));
}
