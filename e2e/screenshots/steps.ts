import type { Locator, Page } from 'playwright-core';
import type { Fault } from '../../dev/services/faults';
import type { TestFile } from '../support/files';
import { chooseFiles } from '../support/files';
import { drawStroke } from '../support/gestures';
import type { Label, SceneContext, Step } from './scene';

type Role = Parameters<Page['getByRole']>[0];

/** The last match, because modals and newer screens come later in the document. */
export function getControl(
  { page, resolveLabel }: SceneContext,
  label: Label,
  role: Role = 'button',
): Locator {
  // A catalog text is the whole name; a card's name only contains its title.
  const exact = typeof label === 'string';
  return page.getByRole(role, { name: resolveLabel(label), exact }).last();
}

export function tapControl(label: Label, role?: Role): Step {
  return context => getControl(context, label, role).click();
}

/** For a row whose name continues with a subtitle. */
export function tapRow(label: Label): Step {
  return ({ page, resolveLabel }) =>
    page
      .getByRole('button', { name: resolveLabel(label) })
      .last()
      .click();
}

export function tapFirst(label: Label): Step {
  return ({ page, resolveLabel }) =>
    page
      .getByRole('button', { name: resolveLabel(label) })
      .first()
      .click();
}

export function fillField(label: Label, text: string): Step {
  return context => getControl(context, label, 'textbox').fill(text);
}

export function searchFor(text: string): Step {
  return ({ page }) => page.getByRole('searchbox').last().fill(text);
}

export function drawOn(label: Label): Step {
  return async context => {
    const surface = getControl(context, label, 'img');
    await surface.locator('canvas').waitFor();
    await drawStroke(surface);
  };
}

export function chooseFile(
  label: Label,
  createFile: () => TestFile | Promise<TestFile>,
): Step {
  return async ({ page, resolveLabel }) =>
    chooseFiles(
      page.getByRole('button', { name: resolveLabel(label) }).last(),
      [await createFile()],
    );
}

export function addFault(fault: Fault): Step {
  return ({ page }) =>
    page.evaluate(name => window.sceneControls.addFault(name), fault);
}

export function executeSql(statement: string): Step {
  return ({ page }) =>
    page.evaluate(sql => window.sceneControls.executeSql(sql), statement);
}

export function expectText(label: Label): Step {
  return ({ page, resolveLabel }) =>
    page
      .getByText(resolveLabel(label))
      .filter({ visible: true })
      .first()
      .waitFor();
}

export function expectControl(label: Label, role?: Role): Step {
  return context => getControl(context, label, role).waitFor();
}

export const expectModal: Step = ({ page }) =>
  page.getByRole('dialog').waitFor();

export const expectSkeleton = expectControl('ui.loading', 'progressbar');
export const expectLoadError = expectText('ui.errorTitle');
export const expectDeleted = expectText('common.deleted.title');
export const expectSaveError = expectText('common.errors.storageFull');
export const tapBack = tapControl('common.actions.back');
export const tapSave = tapControl('common.actions.save');
