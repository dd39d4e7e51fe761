import { screen } from '@testing-library/react-native';

/** The number of elements that React rendered during `action`: a render gives each a new props object. */
export async function countRenderedViews(action) {
  const listProps = () =>
    screen.UNSAFE_root.findAll(() => true).map(element => element.props);
  const propsBefore = new Set(listProps());
  await action();
  return listProps().filter(props => !propsBefore.has(props)).length;
}
