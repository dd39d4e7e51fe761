import { startPhone } from './startPhone';

/** 09:40 on site. */
const VALUE = new Date('2027-01-10T06:40:00Z');

function renderInput(platform, mode) {
  const { services, modules } = startPhone(platform);
  const { createElement } = require('react');
  const testingLibrary = require('@testing-library/react-native/pure');
  const onChange = jest.fn();
  const onClose = jest.fn();
  const createInput = () =>
    createElement(services.DateTimeInput, {
      mode,
      value: VALUE,
      maximumDate: new Date('2027-01-10T22:00:00Z'),
      utcOffsetMinutes: 180,
      language: 'ar',
      accessibilityLabel: 'Visit date',
      onChange: value => onChange(value),
      onClose: () => onClose(),
    });
  const view = testingLibrary.render(createInput());
  return {
    ...testingLibrary,
    view,
    dialog: mode === 'date' ? modules.RNCDatePicker : modules.RNCTimePicker,
    rerenderInput: () => view.rerender(createInput()),
    onChange,
    onClose,
  };
}

describe('on Android', () => {
  test("the dialog shows the site's date and limit, whatever the phone's time zone", () => {
    const { dialog } = renderInput('android', 'date');

    expect(dialog.options).toMatchObject({
      timeZoneName: 'GMT',
      value: Date.parse('2027-01-10T09:40:00Z'),
      maximumDate: Date.parse('2027-01-11T01:00:00Z'),
    });
  });

  test("confirming reports the instant of the site's time and closes", async () => {
    const { act, dialog, onChange, onClose } = renderInput('android', 'time');

    await act(async () =>
      dialog.confirmDialog(Date.parse('2027-01-10T08:15:00Z')),
    );

    expect(onChange.mock.calls).toEqual([[new Date('2027-01-10T05:15:00Z')]]);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('dismissing closes without a change', async () => {
    const { act, dialog, onChange, onClose } = renderInput('android', 'date');

    await act(dialog.dismiss);

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test("a render with new callbacks does not reset the user's selection", () => {
    const { dialog, rerenderInput } = renderInput('android', 'date');

    rerenderInput();

    expect(dialog.openCount).toBe(1);
  });

  test('unmounting removes the dialog without calling back', async () => {
    const { view, dialog, onClose } = renderInput('android', 'date');

    await view.unmountAsync();

    expect(dialog.options).toBeNull();
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  test("the wheel shows the site's time in the Gregorian calendar", () => {
    const { view } = renderInput('ios', 'date');

    expect(view.getByLabelText('Visit date').props).toMatchObject({
      displayIOS: 'spinner',
      timeZoneName: 'GMT',
      date: Date.parse('2027-01-10T09:40:00Z'),
      locale: 'ar@calendar=gregorian;numbers=latn',
    });
  });

  test("turning the wheel reports the instant of the site's time and stays open", () => {
    const { view, onChange, onClose } = renderInput('ios', 'time');

    view.getByLabelText('Visit date').props.onChange({
      nativeEvent: { timestamp: Date.parse('2027-01-10T08:15:00Z') },
    });

    expect(onChange.mock.calls).toEqual([[new Date('2027-01-10T05:15:00Z')]]);
    expect(onClose).not.toHaveBeenCalled();
  });
});
