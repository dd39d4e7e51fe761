import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Page } from './Page';

/** The item list that the visit type editor and a visit's checklist editor share. */
export class ChecklistEditorPage extends Page {
  async waitUntilShown() {
    await this.findControl(this.t('visitTypes.items.add'));
    return this;
  }

  listLabels() {
    const prefix = this.t('visitTypes.items.reorder', { label: '' });
    return screen
      .queryAllByLabelText(new RegExp(`^${prefix}`))
      .map(handle => handle.props['aria-label'].slice(prefix.length));
  }

  waitForLabels(expectedLabels) {
    return waitFor(() => expect(this.listLabels()).toEqual(expectedLabels));
  }

  findNewItemField() {
    return this.findField(this.t('visitTypes.items.newItem'));
  }

  typeNewItem(label) {
    return this.fill(this.t('visitTypes.items.newItem'), label);
  }

  async addItem(label) {
    await this.typeNewItem(label);
    await this.press(this.t('visitTypes.items.add'));
  }

  /** Leaves the field focused. */
  async renameItem(label, newLabel) {
    await this.press(new RegExp(`^${label}`));
    await this.typeLabel(newLabel);
  }

  typeLabel(text) {
    return this.fill(this.t('visitTypes.items.label'), text);
  }

  removeItem(label) {
    return this.press(this.t('visitTypes.items.remove', { label }));
  }

  undoRemoval() {
    return this.press(this.t('common.actions.undo'));
  }

  findHandle(label) {
    return this.findControl(this.t('visitTypes.items.reorder', { label }));
  }

  /** `actionName` is the screen reader action 'moveUp' or 'moveDown'. */
  async moveItem(label, actionName) {
    const handle = await this.findHandle(label);
    await act(async () =>
      fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } }),
    );
  }
}
