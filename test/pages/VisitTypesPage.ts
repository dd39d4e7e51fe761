import { Page } from './Page';
import { VisitTypeEditPage } from './VisitTypeEditPage';

export class VisitTypesPage extends Page {
  async waitUntilShown() {
    await this.findControl(this.t('visitTypes.newType'));
    return this;
  }

  async createType() {
    await this.press(this.t('visitTypes.newType'));
    return this.open(VisitTypeEditPage);
  }

  async openType(name) {
    await this.press(new RegExp(`^${name}`));
    return this.open(VisitTypeEditPage);
  }

  addTemplate(name) {
    return this.press(name);
  }

  restoreType(name) {
    return this.press(this.t('visitTypes.list.restoreType', { name }));
  }
}
