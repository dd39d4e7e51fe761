import { screen } from '@testing-library/react-native';
import { Page } from './Page';
import { ProjectEditPage } from './ProjectEditPage';

export class ProjectDetailPage extends Page {
  async waitUntilShown() {
    await this.findControl(this.t('projects.form.editTitle'));
    return this;
  }

  async edit() {
    await this.press(this.t('projects.form.editTitle'));
    return this.open(ProjectEditPage);
  }

  findMapsButton() {
    return this.findControl(this.t('projects.detail.openInMaps'));
  }

  openInMaps() {
    return this.press(this.t('projects.detail.openInMaps'));
  }

  /** `PageClass` is the page of the New visit sheet. */
  async openNewVisit(PageClass = Page) {
    await this.press(this.t('projects.detail.newVisit'));
    return this.open(PageClass);
  }

  /** The accessible names of the mounted timeline rows, in order. */
  async listVisits() {
    const rows = await screen.findAllByTestId('timeline-visit');
    return rows.map(row => row.props.accessibilityLabel);
  }

  async openVisit(number, PageClass = Page) {
    await this.press(
      new RegExp(`^${this.t('common.visitNumber', { number })}\\. `),
    );
    return this.open(PageClass);
  }

  async openIssues(count, PageClass = Page) {
    await this.press(this.t('common.counts.openIssues', { count }));
    return this.open(PageClass);
  }

  shareReport() {
    return this.press(this.t('projects.detail.shareReport'));
  }
}
