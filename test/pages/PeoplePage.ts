import { screen } from '@testing-library/react-native';
import { PersonEditPage } from './PersonEditPage';
import { PersonListPage } from './PersonListPage';

export class PeoplePage extends PersonListPage {
  async waitUntilShown() {
    await screen.findByRole('heading', { name: this.t('common.tabs.people') });
    await this.findControl(this.t('people.add'));
    return this;
  }

  /** `filter` is 'all' or a person's kind. */
  selectFilter(filter) {
    const label = this.t(`people.filters.${filter}`);
    return this.press(new RegExp(`^${label}`), 'radio');
  }

  async addPerson() {
    await this.press(this.t('people.add'));
    return this.open(PersonEditPage);
  }

  async openPerson(name) {
    await this.pressPerson(name);
    return this.open(PersonEditPage);
  }
}
