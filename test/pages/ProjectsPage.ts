import { act, fireEvent, screen } from '@testing-library/react-native';
import { Page } from './Page';
import { ProjectDetailPage } from './ProjectDetailPage';
import { ProjectEditPage } from './ProjectEditPage';

export class ProjectsPage extends Page {
  /** Waits for the loaded list: its search field, or the first-launch state. */
  async waitUntilShown() {
    const names = [
      this.t('projects.list.search'),
      this.t('projects.list.create'),
    ];
    await screen.findByLabelText(new RegExp(names.join('|')));
    return this;
  }

  /** The names on the mounted cards, in order. */
  listProjectNames() {
    return screen
      .queryAllByTestId('project-name')
      .map(element => element.props.children);
  }

  findCard(name) {
    return this.findControl(name);
  }

  async openProject(name) {
    await this.press(name);
    return this.open(ProjectDetailPage);
  }

  async startNewProject() {
    await this.press(this.t('projects.list.add'));
    return this.open(ProjectEditPage);
  }

  /** `fields` is the argument of ProjectEditPage.fillFields. Resolves to the new project's page. */
  async createProject(fields) {
    const form = await this.startNewProject();
    await form.fillFields(fields);
    return form.save();
  }

  search(text) {
    return this.fill(this.t('projects.list.search'), text);
  }

  /** `status` is 'all' or a project status. */
  selectStatus(status) {
    const label = this.t(
      status === 'all' ? 'projects.list.all' : `common.status.${status}`,
    );
    return this.press(new RegExp(`^${label} \\d+$`), 'radio');
  }

  findStaleBanner(count) {
    return this.findText(this.t('projects.list.staleBanner', { count }));
  }

  pressStaleBanner(count) {
    return this.press(this.t('projects.list.staleBanner', { count }));
  }

  /** The removable "Needs a visit" chip. */
  findStaleChip() {
    return this.findControl(
      this.t('ui.removeFilter', { label: this.t('projects.list.needsVisit') }),
    );
  }

  async removeStaleChip() {
    const chip = await this.findStaleChip();
    await act(async () => fireEvent.press(chip));
  }
}
