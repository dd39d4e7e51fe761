import { screen, waitFor } from '@testing-library/react-native';
import { Page } from './Page';

/** The New visit sheet over Project Detail. */
export class NewVisitPage extends Page {
  async waitUntilShown() {
    await this.findControl(this.t('visitTypes.newType'));
    return this;
  }

  findCarryOverSwitch(openIssueCount) {
    const name = this.t('visitTypes.newVisit.carryOver', {
      count: openIssueCount,
    });
    return this.findControl(name, 'switch');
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
    await waitFor(() =>
      expect(
        screen.queryByRole('button', { name: this.t('visitTypes.newType') }),
      ).not.toBeOnTheScreen(),
    );
    return this.open(PageClass);
  }

  async createType(PageClass) {
    await this.press(this.t('visitTypes.newType'));
    return this.open(PageClass);
  }
}
