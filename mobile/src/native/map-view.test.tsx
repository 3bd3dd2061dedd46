import { expect, jest, test } from '@jest/globals';
import { LogManager } from '@maplibre/maplibre-react-native';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { NativeMapView } from './map-view.tsx';

const mockEaseTo = jest.fn();

jest.mock('@maplibre/maplibre-react-native', () => {
  const React = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');

  function createMockComponent(testID, methods?) {
    return function MockComponent({ ref, ...props }) {
      React.useImperativeHandle(ref, () => methods);
      return <View testID={testID} {...props} />;
    };
  }

  const logManager = { onLog: (handler) => Object.assign(logManager, { emitLog: handler }) };
  return {
    Map: createMockComponent('map'),
    Layer: createMockComponent('layer'),
    Camera: createMockComponent('camera', { easeTo: (stop) => mockEaseTo(stop) }),
    GeoJSONSource: createMockComponent('source', { getClusterExpansionZoom: async () => 11 }),
    LogManager: logManager,
  };
});

async function renderMap() {
  const handlers = { onPress: jest.fn(), onError: jest.fn() };
  const overlay = { id: 'stations', layers: [], isClustered: true, onFeaturePress: jest.fn() };
  await render(
    <NativeMapView
      styleUrl="style.json"
      bounds={[1, 6, 3, 12]}
      overlays={[overlay]}
      {...handlers}
    />,
  );
  return { ...handlers, onFeaturePress: overlay.onFeaturePress };
}

function firePress(testId, properties?) {
  return fireEvent(screen.getByTestId(testId), 'press', {
    stopPropagation: jest.fn(),
    nativeEvent: { lngLat: [2.42, 6.36], features: [{ properties }] },
  });
}

test('a press on the map reports its position', async () => {
  const { onPress } = await renderMap();
  await firePress('map');
  expect(onPress).toHaveBeenCalledWith({ lat: 6.36, lng: 2.42 });
});

test('a press on a marker reports its id', async () => {
  const { onFeaturePress } = await renderMap();
  await firePress('source', { id: 'station-1' });
  expect(onFeaturePress).toHaveBeenCalledWith('station-1');
});

test('a press on a cluster zooms in until it splits', async () => {
  await renderMap();
  await firePress('source', { cluster_id: 7 });
  await waitFor(() => expect(mockEaseTo).toHaveBeenCalledWith({ center: [2.42, 6.36], zoom: 11 }));
});

test('a failed style is reported', async () => {
  const { onError } = await renderMap();
  await fireEvent(screen.getByTestId('map'), 'didFailLoadingMap');
  expect(onError).toHaveBeenCalledTimes(1);
});

test('a failed tile is reported', async () => {
  const { onError } = await renderMap();
  LogManager.emitLog({
    level: 'error',
    message: 'Failed to load tile 6/32/30=>6 for source openmaptiles',
  });
  expect(onError).toHaveBeenCalledTimes(1);
});

test('a request that panning cancelled is not a failure', async () => {
  const { onError } = await renderMap();
  LogManager.emitLog({
    level: 'warn',
    message: 'Request failed due to a permanent error: Canceled',
  });
  expect(onError).not.toHaveBeenCalled();
});
