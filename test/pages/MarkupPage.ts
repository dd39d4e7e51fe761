import { screen } from '@testing-library/react-native';
import { drawStroke, layOutView, pinchFingers } from '../support/touches';
import { Page } from './Page';

export const MARKUP_GESTURE_ID = 'markup-gesture';

/** Points are [x, y] in dp from the top left corner of the canvas, which is 360 x 270 unless resized. */
export class MarkupPage extends Page {
  async waitUntilShown() {
    await this.resizeCanvas({ width: 360, height: 270 });
    return this;
  }

  resizeCanvas(size) {
    return layOutView(this.t('photos.canvas'), size);
  }

  /** `shape` is 'pen', 'arrow' or 'circle'. */
  async draw(shape, points) {
    await this.press(this.t(`photos.shapes.${shape}`), 'radio');
    await drawStroke(MARKUP_GESTURE_ID, points);
  }

  pinch(from, to) {
    return pinchFingers(MARKUP_GESTURE_ID, from, to);
  }

  chooseColor(color) {
    return this.press(this.t(`photos.colors.${color}`), 'radio');
  }

  /** `version` is 'marked' or 'original'. */
  showVersion(version) {
    return this.press(this.t(`photos.versions.${version}`), 'radio');
  }

  /** The image under the unsaved strokes, as PNG bytes. */
  readShownImage() {
    return screen.UNSAFE_getByType('skImage').props.image.encodeToBytes();
  }

  fillCaption(text) {
    return this.fill(this.t('photos.caption'), text);
  }

  /** `action` is 'undo', 'clear', 'save' or 'close'. */
  pressAction(action) {
    return this.press(this.t(`common.actions.${action}`));
  }

  async save(PageClass = Page) {
    await this.pressAction('save');
    return this.waitUntilClosed(PageClass);
  }

  async deletePhoto(PageClass = Page) {
    await this.press(this.t('photos.delete.action'));
    await this.press(this.t('common.actions.delete'));
    return this.waitUntilClosed(PageClass);
  }

  waitUntilClosed(PageClass = Page) {
    return this.openAfterClose(
      PageClass,
      () =>
        screen.queryAllByLabelText(this.t('photos.caption'), {
          includeHiddenElements: true,
        })[0] ?? null,
    );
  }
}
