import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

/**
 * A screen as its user sees it. Controls are found by role and translated name,
 * so the same test runs in Arabic. An action that navigates returns the next page.
 */
export class Page {
  constructor(device) {
    this.device = device;
  }

  t(key, options) {
    return this.device.runtime.i18n.t(key, options);
  }

  /** Each page waits here for something that only its screen shows. */
  async waitUntilShown() {
    return this;
  }

  open(PageClass) {
    return new PageClass(this.device).waitUntilShown();
  }

  /** Waits until `queryElement` no longer finds its part of this screen, then opens the next page. */
  async openAfterClose(PageClass, queryElement) {
    await waitFor(() => expect(queryElement()).not.toBeOnTheScreen());
    return this.open(PageClass);
  }

  /** `name` is a string or a RegExp. With several matches, the last one is used: a dialog comes after its screen. */
  async findControl(name, role = 'button') {
    return (await screen.findAllByRole(role, { name })).at(-1);
  }

  async press(name, role = 'button') {
    await waitFor(async () =>
      expect(await this.findControl(name, role)).toBeEnabled(),
    );
    const control = await this.findControl(name, role);
    await act(async () => fireEvent.press(control));
  }

  async findField(label) {
    const elements = await screen.findAllByLabelText(label);
    return elements.findLast(element => element.type === 'TextInput');
  }

  async fill(label, text) {
    const field = await this.findField(label);
    await act(async () => fireEvent.changeText(field, text));
  }

  findText(text) {
    return screen.findByText(text, { normalizer: normalizeText });
  }

  queryText(text) {
    return screen.queryByText(text, { normalizer: normalizeText });
  }

  /** The rows that a virtualized list has read, mounted or not. */
  countLoadedRows(listTestId) {
    return screen.getByTestId(listTestId).props.data.length;
  }

  async scrollToEnd(listTestId) {
    const list = screen.getByTestId(listTestId);
    await act(async () => fireEvent(list, 'endReached'));
  }

  async goBack(PageClass) {
    await this.press(this.t('common.actions.back'));
    return this.open(PageClass);
  }

  /** `tab` is 'projects', 'people' or 'settings'. */
  async openTab(tab, PageClass) {
    await this.press(this.t(`common.tabs.${tab}`), 'tab');
    return this.open(PageClass);
  }
}

/** Drops the invisible direction isolates around user text, and makes no-break spaces plain. */
export function normalizeText(text) {
  return text
    .replace(/[\u2066-\u2069]/g, '')
    .replace(/\u00A0/g, ' ')
    .trim();
}
