import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { PersonListPage } from '../../../test/pages/PersonListPage';
import { createDevice } from '../../../test/support/device';
import { buildPerson, seedRecords } from '../../../test/support/records';
import { RuntimeProvider } from '../../context/RuntimeProvider';
import { PersonPickerSheet } from './PersonPickerSheet';

const noura = buildPerson();
const omar = buildPerson({ name: 'Omar Haddad', company: 'Rukn Contracting' });

async function renderPicker(people, props) {
  const device = createDevice();
  await seedRecords(device, { people });
  device.statements.length = 0;
  render(
    <RuntimeProvider runtime={device.runtime}>
      <NavigationContainer>
        <PersonPickerSheet
          onClose={jest.fn()}
          onSelect={jest.fn()}
          {...props}
        />
      </NavigationContainer>
    </RuntimeProvider>,
  );
  return new PersonListPage(device);
}

test('a hidden picker reads nothing', async () => {
  const { device } = await renderPicker([noura], { visible: false });

  // The queue answers this only after any read that the render started.
  await device.runtime.database.execute('SELECT 1');

  expect(device.statements.map(({ sql }) => sql)).toEqual(['SELECT 1']);
});

test('choosing a found person reports them and closes the picker', async () => {
  const props = { visible: true, onSelect: jest.fn(), onClose: jest.fn() };
  const picker = await renderPicker([noura, omar], props);

  await picker.search('rukn');
  await picker.pressPerson(omar.name);

  expect(props.onSelect).toHaveBeenCalledWith(omar);
  expect(props.onClose).toHaveBeenCalledTimes(1);
});

test('an empty directory tells the user to type the name', async () => {
  const picker = await renderPicker([], { visible: true });

  expect(await picker.findText(/type the attendee’s name/)).toBeVisible();
});
