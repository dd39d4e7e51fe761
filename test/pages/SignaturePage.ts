import { screen } from '@testing-library/react-native';
import { drawStroke, layOutView } from '../support/touches';
import { Page } from './Page';

export const SIGNATURE_GESTURE_ID = 'signature-gesture';

const SIGNATURE_POINTS = [
  [40, 140],
  [110, 50],
  [170, 140],
  [300, 80],
];

export class SignaturePage extends Page {
  async waitUntilShown() {
    await this.resizePad({ width: 360, height: 200 });
    return this;
  }

  resizePad(size) {
    return layOutView(this.t('signatures.pad'), size);
  }

  /** `field` is 'name', 'role' or 'company'. */
  fillField(field, text) {
    return this.fill(this.t(`signatures.${field}`), text);
  }

  async readField(field) {
    return (await this.findField(this.t(`signatures.${field}`))).props.value;
  }

  choosePerson(name) {
    return this.press(name, 'radio');
  }

  /** Each point is an [x, y] in dp from the pad's top left corner. */
  draw(points = SIGNATURE_POINTS) {
    return drawStroke(SIGNATURE_GESTURE_ID, points);
  }

  findConfirmButton() {
    return this.findControl(this.t('common.actions.confirm'));
  }

  pressConfirm() {
    return this.press(this.t('common.actions.confirm'));
  }

  async confirm(PageClass = Page) {
    await this.pressConfirm();
    return this.openAfterClose(
      PageClass,
      () => screen.queryAllByLabelText(this.t('signatures.pad'))[0] ?? null,
    );
  }

  async signAs(name, PageClass = Page) {
    await this.fillField('name', name);
    await this.draw();
    return this.confirm(PageClass);
  }
}
