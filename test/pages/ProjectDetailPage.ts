import { screen } from '@testing-library/react-native';
import { Page } from './Page';
import { ProjectEditPage } from './ProjectEditPage';

function listSpokenParts(element) {
  if (typeof element === 'string') {
    return [element];
  }
  const { 'aria-hidden': isHidden, 'aria-label': label } = element.props;
  if (isHidden) {
    return [];
  }
  return label ? [label] : element.children.flatMap(listSpokenParts);
}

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

  /** The mounted timeline rows, in order. */
  findVisitRows() {
    return screen.findAllByTestId('timeline-visit');
  }

  /** What a screen reader says for each mounted timeline row. */
  async listVisits() {
    const rows = await this.findVisitRows();
    return rows.map(row => listSpokenParts(row).join('. '));
  }

  async openVisit(number, PageClass = Page) {
    await this.press(this.t('common.visitNumber', { number }));
    return this.open(PageClass);
  }

  async openIssues(count, PageClass = Page) {
    await this.press(this.t('common.counts.openIssues', { count }));
    return this.open(PageClass);
  }

  shareReport() {
    return this.press(this.t('reports.share'));
  }
}
