import assert from 'node:assert/strict';
import { checkAccessibility } from './support/accessibility';
import { chooseFiles, createPhotoFile } from './support/files';
import { drawStroke } from './support/gestures';
import type { Preview } from './support/preview';
import { testJourney } from './support/preview';

const PROJECT_NAME = 'Pump Station 3';

function getControl(
  { page }: Preview,
  role: 'button' | 'checkbox' | 'radio' | 'textbox' | 'img',
  name: string | RegExp,
) {
  return page.getByRole(role, { name, exact: true }).last();
}

const getButton = (preview: Preview, name: string | RegExp) =>
  getControl(preview, 'button', name);

/** Matches a name that contains `text`, as a card's does. */
const matchText = (text: string) => new RegExp(text);

async function createProject(preview: Preview) {
  const { page, t } = preview;
  await getButton(preview, t('projects.list.create')).waitFor();
  await checkAccessibility(page);
  await getButton(preview, t('projects.list.create')).click();
  await getControl(preview, 'textbox', t('projects.form.name')).fill(
    PROJECT_NAME,
  );
  await checkAccessibility(page);
  await getButton(preview, t('common.actions.save')).click();
}

async function startInspection(preview: Preview) {
  const { page, t } = preview;
  await getButton(preview, t('projects.detail.newVisit')).waitFor();
  await checkAccessibility(page);
  await getButton(preview, t('projects.detail.newVisit')).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('visitTypes.templates.inspection.name') })
    .click();
  await getButton(preview, t('visits.camera')).waitFor();
}

async function openVisit(preview: Preview, number: number) {
  await getButton(
    preview,
    matchText(preview.t('common.visitNumber', { number })),
  ).click();
  await getButton(preview, preview.t('visits.camera')).waitFor();
}

function waitUntilSaved({ page, t }: Preview) {
  return page
    .getByTestId('save-status')
    .getByText(t('common.saveStatus.saved'), { exact: true })
    .waitFor();
}

for (const [locale, notes, attendeeName] of [
  ['en', 'Crack at grid B4', 'Noura Salem'],
  ['ar', 'تشقق عند المحور B4', 'نورة سالم'],
] as const) {
  testJourney(
    `a recorded visit is whole after a restart, in ${locale}`,
    { locale },
    async preview => {
      const { page, t } = preview;
      const firstItem = page.getByRole('checkbox').first();
      const notesField = getControl(
        preview,
        'textbox',
        t('visits.notes.label'),
      );
      const photoTile = getButton(
        preview,
        t('common.photoNumber', { number: 1 }),
      );
      const attendeeRow = getButton(preview, matchText(attendeeName));

      await createProject(preview);
      await startInspection(preview);
      await checkAccessibility(page);
      await firstItem.click();
      await notesField.fill(notes);
      await chooseFiles(getButton(preview, t('visits.camera')), [
        await createPhotoFile(),
      ]);
      await photoTile.waitFor();

      await getButton(preview, t('visits.addAttendee')).click();
      await getControl(preview, 'textbox', t('signatures.name')).fill(
        attendeeName,
      );
      await drawStroke(getControl(preview, 'img', t('signatures.pad')));
      await checkAccessibility(page);
      await getButton(preview, t('common.actions.confirm')).click();
      await attendeeRow.waitFor();
      await waitUntilSaved(preview);

      await preview.restartApp();
      await getButton(preview, matchText(PROJECT_NAME)).click();
      await openVisit(preview, 1);

      assert.equal(await firstItem.isChecked(), true);
      assert.equal(await notesField.inputValue(), notes);
      await photoTile.locator('img').waitFor({ state: 'attached' });
      await attendeeRow.locator('img').waitFor({ state: 'attached' });
      await checkAccessibility(page);
    },
  );
}

testJourney(
  'an issue is carried into visit 2 and fixed, and visit 1 is unchanged',
  {},
  async preview => {
    const { page, t } = preview;
    const label = 'Flange joints free of leaks';
    const note = 'Drip at the lower bolts';
    const item = getControl(preview, 'checkbox', label);
    const noteField = getControl(
      preview,
      'textbox',
      t('visits.issue.note', { label }),
    );
    const markedPhoto = getButton(preview, 'Photo 1, marked up');
    const getBadge = (text: string) =>
      page.getByText(text, { exact: true }).filter({ visible: true });

    await createProject(preview);
    await startInspection(preview);
    await getButton(preview, 'Add item').click();
    await getControl(preview, 'textbox', 'New item').fill(label);
    await page.keyboard.press('Enter');
    await getButton(preview, t('visits.issue.flag', { label })).click();
    await noteField.fill(note);
    await chooseFiles(
      getButton(preview, t('visits.issue.takePhoto', { label })),
      [await createPhotoFile()],
    );
    await getButton(preview, 'Photo 1').click();
    await drawStroke(getControl(preview, 'img', t('photos.canvas')));
    await checkAccessibility(page);
    await getButton(preview, 'Save').click();
    await markedPhoto.waitFor();
    await checkAccessibility(page);
    await getButton(preview, 'Back').click();

    await startInspection(preview);
    await getBadge('Open since visit 1').waitFor();
    assert.equal(await noteField.inputValue(), note);
    await noteField.fill('Gasket replaced');
    await item.click();
    await getBadge('Fixed in visit 2').waitFor();
    await waitUntilSaved(preview);
    await checkAccessibility(page);
    await getButton(preview, 'Back').click();

    await openVisit(preview, 1);
    await getBadge('Fixed in visit 2').waitFor();
    assert.equal(await item.isChecked(), false);
    assert.equal(await noteField.inputValue(), note);
    await markedPhoto.waitFor();
    await checkAccessibility(page);
  },
);
