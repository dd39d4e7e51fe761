import { screen } from '@testing-library/react-native';
import { Page } from './Page';

/** The New visit sheet over Project Detail. */
export class NewVisitPage extends Page {
  async waitUntilShown() {
    await this.findControl(this.t('visitTypes.newType'));
    return this;
  }

  toggleCarryOver(openIssueCount) {
    const name = this.t('visitTypes.newVisit.carryOver', {
      count: openIssueCount,
    });
    return this.press(name, 'switch');
  }

  /** `typeName` is a type or a template. */
  chooseType(typeName) {
    return this.press(typeName);
  }

  async startVisit(typeName, PageClass = Page) {
    await this.chooseType(typeName);
    return this.openAfterClose(PageClass, () =>
      screen.queryByRole('button', { name: this.t('visitTypes.newType') }),
    );
  }

  async createType(PageClass) {
    await this.press(this.t('visitTypes.newType'));
    return this.open(PageClass);
  }
}
