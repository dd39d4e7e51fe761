import { ChecklistEditorPage } from './ChecklistEditorPage';
import { Page } from './Page';

export class ChecklistEditPage extends ChecklistEditorPage {
  confirmRemoval() {
    return this.press(this.t('common.actions.remove'));
  }

  async finish(PageClass = Page) {
    await this.press(this.t('common.actions.done'));
    return this.openAfterClose(PageClass, () =>
      this.queryText(this.t('visitTypes.checklistEdit.title')),
    );
  }
}
