import {screen} from '@testing-library/react-native';
import {pressButton, renderComponent} from '../../../../dev/testing/renderApp.tsx';
import {ExpandableList} from './ExpandableList.tsx';
import {ListRow} from './ListRow.tsx';

function renderList(rowCount, listProps) {
  const titles = Array.from({length: rowCount}, (_row, index) => `Row ${index}`);
  return renderComponent(
    <ExpandableList {...listProps} rows={titles} renderRow={title => <ListRow key={title} title={title} />} />,
  );
}

test('renders only the first rows of a long list', async () => {
  await renderList(2000);

  expect(screen.getAllByText(/^Row/)).toHaveLength(20);
});

test('renders the next rows on request', async () => {
  await renderList(2000);

  await pressButton('Show 50 more');

  expect(screen.getAllByText(/^Row/)).toHaveLength(70);
});

test('has no button once every row is rendered', async () => {
  await renderList(23);

  await pressButton('Show 3 more');

  expect(screen.queryByRole('button')).toBeNull();
});

test('expands up to a row that must stay visible', async () => {
  await renderList(2000, {isAlwaysVisible: title => title === 'Row 24'});

  expect(screen.getAllByText(/^Row/)).toHaveLength(25);
});
