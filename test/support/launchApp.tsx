import { CommonActions } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { Page } from '../pages/Page';

/** Mounts the whole app on `device`, and resolves to `PageClass` once the tabs are shown. */
export async function launchApp(device, PageClass = Page) {
  render(<App runtime={device.runtime} />);
  // A launch that reopens a visit covers the tabs at once.
  await screen.findAllByRole('tab', { includeHiddenElements: true });
  return new PageClass(device).waitUntilShown();
}

/** Kills the process without unmounting first, as the system does, and launches again. */
export async function relaunchApp(device, PageClass = Page) {
  await act(() => device.relaunch());
  screen.unmount();
  return launchApp(device, PageClass);
}

export async function navigateToRoute(name, params) {
  const [navigator] = screen.UNSAFE_root.findAll(
    element => element.props.navigation?.dispatch,
  );
  await act(async () =>
    navigator.props.navigation.dispatch(CommonActions.navigate(name, params)),
  );
}

/** Launches the app and goes straight to a stack route, for tests of that one screen. */
export async function launchAtRoute(device, name, params, PageClass = Page) {
  await launchApp(device);
  await navigateToRoute(name, params);
  return new PageClass(device).waitUntilShown();
}
