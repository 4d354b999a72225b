import {fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';
import {SCREENS} from '../../navigation/screens.ts';
import {PeriodRow, Text} from '../index.ts';

function PeriodScreen() {
  const [range, setRange] = useState(null);
  return (
    <>
      <PeriodRow value={range} onChange={setRange} onClear={() => setRange(null)} />
      {range && <Text>{`${range.startDate}/${range.endDate}`}</Text>}
    </>
  );
}

beforeEach(async () => {
  SCREENS.Today = PeriodScreen;
  const {device} = await createFakeCompany();
  device.currentTime = new Date('2027-01-08T09:00:00Z');
  await renderApp(device);
  await pressButton('Period: All dates');
});

test('last quarter crosses the start of the year', async () => {
  await pressButton('Last quarter');

  expect(screen.getByText('2026-10-01/2026-12-31')).toBeVisible();
});

test('shows a custom range as its dates', async () => {
  await pressButton('Other dates');
  await pressButton(/^From/);
  await fireEvent.changeText(screen.getByLabelText('YYYY-MM-DD'), '2026-12-24');
  await pressButton('Done');
  await pressButton('Apply');

  expect(screen.getByRole('button', {name: 'Period: 24 Dec 2026 – 31 Jan 2027'})).toBeVisible();
});
