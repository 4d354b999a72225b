import {screen, userEvent} from '@testing-library/react-native';
import {renderComponent} from '../../../../dev/testing/renderApp.tsx';
import {ListRow} from './ListRow.tsx';
import {PagedList} from './PagedList.tsx';

function renderList(query, searchText = '') {
  return renderComponent(
    <PagedList
      query={{rows: [], ...query}}
      searchText={searchText}
      getKey={name => name}
      renderRow={name => <ListRow title={name} />}
      empty={{icon: 'account', title: 'No customers yet'}}
    />,
  );
}

test('mounts only the first rows of a long list', async () => {
  await renderList({rows: Array.from({length: 10_000}, (_, index) => `Customer ${index}`)});

  expect(screen.getAllByText(/^Customer/).length).toBeLessThan(50);
});

test('shows a spinner while the first page loads', async () => {
  await renderList({isPending: true});

  expect(screen.getByLabelText('Loading')).toBeVisible();
});

test('shows the empty state without rows', async () => {
  await renderList({});

  expect(screen.getByText('No customers yet')).toBeVisible();
});

test('says that a search has no results', async () => {
  await renderList({}, 'ejemplo');

  expect(screen.getByText('No results')).toBeVisible();
});

test('retries a failed query', async () => {
  const refetch = jest.fn();
  await renderList({error: new Error('disk I/O error'), refetch});

  await userEvent.press(screen.getByRole('button', {name: 'Retry'}));

  expect(refetch).toHaveBeenCalledTimes(1);
});
