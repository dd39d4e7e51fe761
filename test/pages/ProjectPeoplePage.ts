import { LinkPersonPage } from './LinkPersonPage';
import { Page } from './Page';

/** The People section of Project Detail. */
export class ProjectPeoplePage extends Page {
  async waitUntilShown() {
    await this.findControl(this.t('people.link.title'));
    return this;
  }

  async openLinkPerson() {
    await this.press(this.t('people.link.title'));
    return this.open(LinkPersonPage);
  }

  /** Opens the person's sheet and chooses the action whose label has the catalog key `actionKey`. */
  async chooseAction(name, actionKey) {
    await this.press(name);
    await this.press(this.t(actionKey));
  }

  call(name) {
    return this.press(this.t('people.contact.phone.actionFor', { name }));
  }
}
