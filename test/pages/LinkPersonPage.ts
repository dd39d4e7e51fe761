import { screen } from '@testing-library/react-native';
import { Page } from './Page';
import { PersonEditPage } from './PersonEditPage';
import { PersonListPage } from './PersonListPage';

export class LinkPersonPage extends PersonListPage {
  async waitUntilShown() {
    await this.findControl(this.t('people.link.addNew'));
    return this;
  }

  async submitLink(name, role) {
    await this.pressPerson(name);
    await this.fill(this.t('people.role.label'), role);
    await this.press(this.t('people.link.confirm'));
  }

  async linkPerson(name, role, PageClass = Page) {
    await this.submitLink(name, role);
    return this.openAfterClose(PageClass, () =>
      screen.queryByText(this.t('people.link.addNew')),
    );
  }

  async addNew() {
    await this.press(this.t('people.link.addNew'));
    return this.open(PersonEditPage);
  }
}
