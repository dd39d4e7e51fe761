import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from './Touchable';

async function pressAt(...timeStamps) {
  for (const timeStamp of timeStamps) {
    await act(async () =>
      fireEvent.press(screen.getByRole('button'), { timeStamp }),
    );
  }
}

test('a double tap acts once', async () => {
  const onPress = jest.fn();
  render(<Touchable onPress={onPress} />);
  await pressAt(1000, 1200);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('two taps a second apart both act', async () => {
  const onPress = jest.fn();
  render(<Touchable onPress={onPress} />);
  await pressAt(1000, 2000);
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a repeatable control acts on both taps of a double tap', async () => {
  const onPress = jest.fn();
  render(<Touchable repeatable onPress={onPress} />);
  await pressAt(1000, 1200);
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('presses are ignored while the handler is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Touchable onPress={onPress} />);
  await pressAt(1000, 9000);
  expect(onPress).toHaveBeenCalledTimes(1);
});
