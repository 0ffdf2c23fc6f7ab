import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { buildPatient } from '@/test/builders';
import { openScreen, pressControl, renderApp } from '@/test/renderApp';

const alvarez = buildPatient();
const bennett = buildPatient({ givenName: 'Walter', familyName: 'Bennett', mrn: '19877' });

beforeEach(async () => {
  await renderApp({ patients: [alvarez, bennett] });
  await openScreen('PatientPicker', undefined);
  await screen.findByRole('heading', { name: 'All patients' });
});

test('lists the recent patients before all patients', async () => {
  await waitFor(() =>
    expect(screen.getAllByText(/^(Alvarez|Bennett),/).map(({ children }) => children[0])).toEqual([
      'Bennett, Walter',
      'Alvarez, Rosa',
      'Alvarez, Rosa',
      'Bennett, Walter',
    ]),
  );
});

test('replaces itself with the request for the patient that a search found', async () => {
  fireEvent.changeText(screen.getByLabelText('Search patients'), 'ben');
  await waitFor(() => expect(screen.queryAllByRole('button', { name: /Alvarez/ }).length).toBe(0));

  await pressControl(/Bennett/);

  expect(await screen.findByText(/Bennett, Walter · Born/)).toBeOnTheScreen();
  expect(navigationRef.getRootState()?.routes.map(({ name }) => name)).toEqual(['Tabs', 'RequestClinician']);
});
