import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createJpeg } from '../support/images';
import { normalizeText, Page } from './Page';

export class VisitPage extends Page {
  async waitUntilShown() {
    await this.findControl(this.t('visits.camera'));
    return this;
  }

  getSaveStatus() {
    return normalizeText(screen.getByTestId('save-status').props.children);
  }

  /** `status` is 'saved', 'saving' or 'failed'. */
  waitForStatus(status) {
    return waitFor(() =>
      expect(this.getSaveStatus()).toBe(this.t(`common.saveStatus.${status}`)),
    );
  }

  /** The rendered checklist, in order. */
  listItems() {
    return screen.queryAllByRole('checkbox').map(({ props }) => ({
      label: props.accessibilityLabel,
      done: props.accessibilityState.checked,
    }));
  }

  toggleItem(label) {
    return this.press(label, 'checkbox');
  }

  async flagItem(label) {
    await this.press(this.t('visits.issue.flag', { label }));
    await this.findItemNote(label);
  }

  async unflagItem(label) {
    await this.press(this.t('visits.issue.unflag', { label }));
    await this.findControl(this.t('visits.issue.flag', { label }));
  }

  async submitNewItem(label) {
    const fieldLabel = this.t('visitTypes.items.newItem');
    if (!screen.queryByLabelText(fieldLabel)) {
      await this.press(this.t('visitTypes.items.add'));
    }
    await this.fill(fieldLabel, label);
    const field = await this.findField(fieldLabel);
    await act(async () => void fireEvent(field, 'submitEditing'));
  }

  async addItem(label) {
    await this.submitNewItem(label);
    await this.findControl(label, 'checkbox');
  }

  findNotes() {
    return this.findField(this.t('visits.notes.label'));
  }

  typeNotes(text) {
    return this.fill(this.t('visits.notes.label'), text);
  }

  findItemNote(label) {
    return this.findField(this.t('visits.issue.note', { label }));
  }

  typeItemNote(label, text) {
    return this.fill(this.t('visits.issue.note', { label }), text);
  }

  async takePhoto(image) {
    await this.addPhotos(
      this.t('visits.camera'),
      image ?? (await createJpeg()),
    );
  }

  async takeItemPhoto(label) {
    await this.addPhotos(
      this.t('visits.issue.takePhoto', { label }),
      await createJpeg(),
    );
  }

  pickPhotos(images) {
    return this.addPhotos(this.t('visits.gallery'), images);
  }

  /** Resolves when every image has been stored or has failed. */
  async addPhotos(buttonName, images) {
    const { photoQueue } = this.device.runtime;
    const queued = new Promise(resolve => photoQueue.state.subscribe(resolve));
    this.device.services.photoPicker.outcome = images;
    const button = await this.findControl(buttonName);
    await act(async () => {
      fireEvent.press(button);
      await queued;
      await photoQueue.waitUntilIdle();
    });
  }

  /** The photo's tile in the grid. */
  findPhoto(number, { isMarked = false } = {}) {
    const key = isMarked ? 'visits.photos.markedPhoto' : 'common.photoNumber';
    return this.findControl(this.t(key, { number }));
  }

  async openPhoto(number, PageClass, options) {
    const tile = await this.findPhoto(number, options);
    await act(async () => fireEvent.press(tile));
    return this.open(PageClass);
  }

  async addAttendee(PageClass) {
    await this.press(this.t('visits.addAttendee'));
    return this.open(PageClass);
  }

  async editChecklist(PageClass) {
    await this.press(this.t('common.actions.edit'));
    return this.open(PageClass);
  }

  shareReport() {
    return this.press(this.t('reports.share'));
  }

  /** In the open date sheet. `mode` is 'date' with text such as 2027-01-09, or 'time' with 14:30. */
  async chooseDatePart(mode, text) {
    const label = this.t(`visits.date.${mode}`);
    await this.press(new RegExp(label));
    await this.fill(label, text);
  }

  async askToDelete() {
    await this.press(this.t('visits.moreActions'));
    await this.press(this.t('visits.delete.action'));
    await this.findControl(this.t('common.actions.delete'));
  }

  async deleteVisit(PageClass) {
    await this.askToDelete();
    await this.press(this.t('common.actions.delete'));
    return this.open(PageClass);
  }
}
