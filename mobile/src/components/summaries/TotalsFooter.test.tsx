import {screen, userEvent} from '@testing-library/react-native';
import {calculateDocumentTotals} from '@trajin/domain';
import {renderComponent} from '../../../../dev/testing/renderApp.tsx';
import {TotalsFooter} from './TotalsFooter.tsx';

function renderTotals(lineFields = {}, territory = 'mainland') {
  const totals = calculateDocumentTotals([
    {qty: '3', unitPrice: '10', discountPct: '10', vatRate: '21', ...lineFields},
  ]);
  return renderComponent(<TotalsFooter totals={totals} territory={territory} />);
}

test('shows net, VAT and total', async () => {
  await renderTotals();

  expect(screen.getByLabelText('Net: €27.00')).toBeVisible();
  expect(screen.getByLabelText('VAT: €5.67')).toBeVisible();
  expect(screen.getByLabelText('Total: €32.67')).toBeVisible();
});

test('shows the surcharge when there is one', async () => {
  await renderTotals({surchargeRate: '5.2'});

  expect(screen.getByLabelText('Surcharge: €1.40')).toBeVisible();
});

test('names the tax of the territory', async () => {
  await renderTotals({vatRate: '7'}, 'canaryIslands');

  expect(screen.getByLabelText('IGIC: €1.89')).toBeVisible();
});

test('expands the breakdown by rate', async () => {
  await renderTotals();

  await userEvent.press(screen.getByRole('button', {name: 'Tax breakdown'}));

  expect(screen.getByLabelText('VAT 21% on €27.00: €5.67')).toBeVisible();
});
