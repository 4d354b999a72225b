import {screen} from '@testing-library/react-native';
import {createId, DomainError} from '@trajin/domain';
import {TEST_TIME} from '../../../../dev/testing/builders.ts';
import {createFakeCompany} from '../../../../dev/testing/fakeCompany.ts';
import {pressButton, renderApp} from '../../../../dev/testing/renderApp.tsx';

async function renderAccounting(routes, deviceState) {
  const {device, backend} = await createFakeCompany();
  device.currentTime = TEST_TIME;
  Object.assign(backend.routes, routes);
  await renderApp(device, {screen: 'Accounting', deviceState});
}

test('saves the book of the chosen period if the device cannot share it', async () => {
  await renderAccounting({'GET /accounting/invoice-book.xlsx': () => new Uint8Array([80, 75])}, {canShare: false});

  await pressButton('Period: This quarter');
  await pressButton('Last quarter');
  await pressButton('Export book');

  expect(await screen.findByText('Saved as issued-invoices_2026-10-01_2026-12-31.xlsx.')).toBeOnTheScreen();
});

test('asks for a shorter period if the book would be too large', async () => {
  await renderAccounting({
    'GET /accounting/invoice-book.xlsx': () =>
      Promise.reject(new DomainError('periodTooLarge', '', {limit: 1_000_000})),
  });

  await pressButton('Export book');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'The book would have more than 1,000,000 rows, too many for a spreadsheet. Export it in shorter periods.',
  );
});

test('names the document at each break', async () => {
  await renderAccounting({
    'GET /accounting/integrity': () => ({
      chains: [],
      series: [{series: 'A1', year: 2027, documentCount: 4, breakCount: 1}],
      breaks: [{kind: 'numberGap', documentId: createId(), number: 'A1-2027-000005'}],
    }),
  });

  await pressButton('Verify now');

  expect(await screen.findByRole('button', {name: /A1-2027-000005/})).toHaveTextContent(
    /At least one number before this one is missing/,
  );
});
