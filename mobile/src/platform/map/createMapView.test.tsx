import {render} from '@testing-library/react-native';

import {createMapView} from './createMapView.tsx';

// @rnmapbox/maps is not mocked here: importing it would throw.
test('reports one load error, without loading Mapbox, when there is no access token', async () => {
  const MapView = createMapView(undefined);
  const onLoadError = jest.fn();

  const {rerender} = await render(<MapView markers={[]} onLoadError={() => onLoadError()} />);
  await rerender(<MapView markers={[]} onLoadError={() => onLoadError()} />);

  expect(onLoadError).toHaveBeenCalledTimes(1);
});
