import { Page } from './Page';

export class SettingsPage extends Page {
  async waitUntilShown() {
    await this.findText(this.t('settings.privacy'));
    return this;
  }

  async setStaleDays(text) {
    await this.fill(this.t('settings.staleDays'), text);
    return this;
  }

  async readStaleDays() {
    return (await this.findField(this.t('settings.staleDays'))).props.value;
  }

  async toggleNotifications() {
    await this.press(this.t('settings.notifications'), 'switch');
    return this;
  }

  async openVisitTypes(PageClass) {
    await this.press(new RegExp(this.t('visitTypes.title')));
    return this.open(PageClass);
  }

  async fillAuthor(name, company) {
    await this.press(new RegExp(this.t('settings.preparedBy')));
    await this.fill(this.t('settings.author.name'), name);
    await this.fill(this.t('settings.author.company'), company);
    return this;
  }
}
