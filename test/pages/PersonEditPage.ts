import { screen } from '@testing-library/react-native';
import { Page } from './Page';

export class PersonEditPage extends Page {
  async waitUntilShown() {
    await this.findPersonField('phone');
    return this;
  }

  findPersonField(fieldName) {
    return this.findField(this.getFieldLabel(fieldName));
  }

  getFieldLabel(fieldName) {
    return this.t(
      fieldName === 'role' ? 'people.role.label' : `people.form.${fieldName}`,
    );
  }

  async fillFields({ kind, ...textFields }) {
    if (kind) {
      await this.press(this.t(`common.personKind.${kind}`), 'radio');
    }
    for (const [fieldName, text] of Object.entries(textFields)) {
      await this.fill(this.getFieldLabel(fieldName), text);
    }
  }

  pressSave() {
    return this.press(new RegExp(`^${this.t('common.actions.save')}`));
  }

  async save(PageClass = Page) {
    await this.pressSave();
    return this.waitUntilClosed(PageClass);
  }

  pressDelete() {
    return this.press(this.t('people.delete.action'));
  }

  async confirmDelete(PageClass = Page) {
    await this.press(this.t('common.actions.delete'));
    return this.waitUntilClosed(PageClass);
  }

  waitUntilClosed(PageClass) {
    return this.openAfterClose(PageClass, () =>
      screen.queryByLabelText(this.getFieldLabel('phone')),
    );
  }
}
