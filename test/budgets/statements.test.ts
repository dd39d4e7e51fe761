import { screen } from '@testing-library/react-native';
import { generateRecordSet } from '../../dev/data/generateRecordSet';
import { launchApp } from '../support/launchApp';
import { createGeneratedDevice } from './generatedDevice';
import {
  MAX_LAUNCH_STATEMENT_COUNT,
  MAX_SCREEN_STATEMENT_COUNT,
} from './limits';
import { findFullScans } from './queryPlans';
import { ROUTES } from './routes';
import { openRoute, recordLaunch } from './screenQueries';

const records = generateRecordSet('usual');

describe('launch to the project list', () => {
  test(`runs at most ${MAX_LAUNCH_STATEMENT_COUNT} statements, none a full scan`, async () => {
    const { device } = await createGeneratedDevice(records);

    const { statements } = await recordLaunch(device);

    expect(statements.slice(MAX_LAUNCH_STATEMENT_COUNT)).toEqual([]);
    expect(findFullScans(statements)).toEqual([]);
  });

  test('lists no media directory', async () => {
    const { device } = await createGeneratedDevice(records);

    const { listedMediaDirectories } = await recordLaunch(device);

    expect(listedMediaDirectories).toEqual([]);
  });
});

test.each(ROUTES)(
  `$label opens in at most ${MAX_SCREEN_STATEMENT_COUNT} statements, none a full scan`,
  async ({ name, getParams }) => {
    const { device, ...subjects } = await createGeneratedDevice(records);
    await launchApp(device);

    const statements = await openRoute(device, name, getParams(subjects));

    expect(statements.slice(MAX_SCREEN_STATEMENT_COUNT)).toEqual([]);
    expect(findFullScans(statements)).toEqual([]);
  },
);

test('ROUTES holds every route of the stack', async () => {
  const { device } = await createGeneratedDevice(records);
  await launchApp(device);

  const [{ props }] = screen.UNSAFE_root.findAll(
    element => element.props.navigation?.getState,
  );

  expect(new Set(ROUTES.map(route => route.name))).toEqual(
    new Set(props.navigation.getState().routeNames),
  );
});
