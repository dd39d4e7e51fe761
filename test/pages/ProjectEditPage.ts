import { Page } from './Page';
import { ProjectDetailPage } from './ProjectDetailPage';
import { ProjectsPage } from './ProjectsPage';

export class ProjectEditPage extends Page {
  async waitUntilShown() {
    await this.findFormField('lat');
    return this;
  }

  /** `fieldName` is name, code, description, address, lat or lng. */
  findFormField(fieldName) {
    return this.findField(this.t(`projects.form.${fieldName}`));
  }

  /** The keys are `status` and those of findFormField. */
  async fillFields({ status = undefined, ...texts }) {
    for (const [fieldName, text] of Object.entries(texts)) {
      await this.fill(this.t(`projects.form.${fieldName}`), text);
    }
    if (status) {
      await this.press(this.t(`common.status.${status}`), 'radio');
    }
  }

  async readCoordinates() {
    return {
      lat: (await this.findFormField('lat')).props.value,
      lng: (await this.findFormField('lng')).props.value,
    };
  }

  findSaveButton() {
    return this.findControl(this.t('common.actions.save'));
  }

  pressSave() {
    return this.press(this.t('common.actions.save'));
  }

  async save() {
    await this.pressSave();
    return this.open(ProjectDetailPage);
  }

  pressCurrentLocation() {
    return this.press(this.t('projects.location.use'));
  }

  pressDelete() {
    return this.press(this.t('projects.deletion.action'));
  }

  async deleteProject() {
    await this.pressDelete();
    await this.press(this.t('common.actions.delete'));
    return this.open(ProjectsPage);
  }
}
