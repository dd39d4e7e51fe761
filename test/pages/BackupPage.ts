import { screen } from '@testing-library/react-native';
import { Page } from './Page';
import { ProjectsPage } from './ProjectsPage';

/** Export and import, on any screen that offers them. */
export class BackupPage extends Page {
  async waitUntilShown() {
    await this.findControl(new RegExp(this.t('backup.import.action')));
    return this;
  }

  pressExport() {
    return this.press(new RegExp(this.t('backup.export.action')));
  }

  pressShare() {
    return this.press(this.t('backup.export.share'));
  }

  /** Resolves to the bytes of the saved zip. */
  async exportBackup() {
    await this.pressExport();
    await this.findText(this.t('backup.export.saved'));
    return this.device.services.documentPicker.savedFiles.at(-1).bytes;
  }

  chooseFile(bytes) {
    this.device.services.documentPicker.pickOutcome = bytes;
    return this.press(new RegExp(this.t('backup.import.action')));
  }

  /** The summary's rows, as a screen reader speaks them. */
  async listSummaryRows() {
    await this.findText(this.t('backup.import.warning'));
    return screen.getAllByRole('group').map(row => row.props['aria-label']);
  }

  async confirmImport() {
    await this.press(this.t('common.actions.confirm'));
    await this.findText(this.t('backup.import.done'));
    return this.open(ProjectsPage);
  }

  async importBackup(bytes) {
    await this.chooseFile(bytes);
    return this.confirmImport();
  }
}
