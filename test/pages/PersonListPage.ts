import { screen } from '@testing-library/react-native';
import { Page } from './Page';

/** The searchable directory that the People tab, Link person and the attendee picker share. */
export class PersonListPage extends Page {
  search(text) {
    return this.fill(this.t('people.search'), text);
  }

  findPerson(name) {
    return this.findControl(name);
  }

  pressPerson(name) {
    return this.press(name);
  }

  /** The names of all loaded rows, including those that the list has not mounted. */
  listNames() {
    const list = screen.queryByTestId('person-list');
    return list?.props.data.map(person => person.name) ?? [];
  }
}
