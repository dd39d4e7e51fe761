import { screen } from '@testing-library/react-native';
import { ChecklistEditorPage } from './ChecklistEditorPage';
import { Page } from './Page';

export class VisitTypeEditPage extends ChecklistEditorPage {
  fillName(name) {
    return this.fill(this.t('visitTypes.editor.name'), name);
  }

  pressSave() {
    return this.press(new RegExp(`^${this.t('common.actions.save')}`));
  }

  async save(PageClass = Page) {
    await this.pressSave();
    return this.waitUntilClosed(PageClass);
  }

  async deleteType(PageClass = Page) {
    await this.press(this.t('visitTypes.editor.delete'));
    await this.press(this.t('common.actions.delete'));
    return this.waitUntilClosed(PageClass);
  }

  async archiveType(PageClass = Page) {
    await this.press(this.t('visitTypes.editor.archive'));
    return this.waitUntilClosed(PageClass);
  }

  waitUntilClosed(PageClass) {
    return this.openAfterClose(PageClass, () =>
      screen.queryByText(this.t('visitTypes.editor.checklist'), {
        includeHiddenElements: true,
      }),
    );
  }
}
