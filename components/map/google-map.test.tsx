import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { nativeMap } from '@/test/support/native-maps';
import { GoogleMap } from './google-map';

const camera = { lat: 50, lng: 6, zoom: 15 };
const pin = {
  id: 'a',
  name: 'Heron Bench',
  category: 'bench',
  lat: 50,
  lng: 6,
  ratingAvg: 0,
  ratingCount: 0,
};

test('pins are bitmaps, clusters do not track changes, and both report taps', () => {
  const cluster = { id: 'c', lat: 50, lng: 6, count: 61, opensAt: 17 };
  const onPress = jest.fn();
  render(
    <GoogleMap
      initialCamera={camera}
      pins={[pin]}
      clusters={[cluster]}
      onPinPress={onPress}
      onClusterPress={onPress}
    />,
  );

  const markers = screen.getAllByTestId('marker');
  expect(markers.map(({ props }) => props)).toMatchObject([
    { image: expect.anything() },
    { tracksViewChanges: false },
  ]);
  markers.forEach((marker) => fireEvent.press(marker));
  expect(onPress.mock.calls).toEqual([[pin], [cluster]]);
});

test('a zone is a red polygon with its holes', () => {
  const ring = (size) => [
    [6, 50],
    [6 + size, 50],
    [6, 50 + size],
    [6, 50],
  ];
  render(
    <GoogleMap
      initialCamera={camera}
      zones={[
        {
          id: 'z',
          bounds: { south: 50, north: 52, west: 6, east: 8 },
          polygon: { coordinates: [ring(2), ring(1)] },
        },
      ]}
    />,
  );
  const { coordinates, holes, strokeColor } = screen.getByTestId('polygon').props;
  expect([coordinates[1], holes[0][1], strokeColor]).toEqual([
    { latitude: 50, longitude: 8 },
    { latitude: 50, longitude: 7 },
    expect.stringMatching(/^#C81E1E/),
  ]);
});

test('it reports its first view, and mends a negative span at the antimeridian', async () => {
  const onViewportChange = jest.fn();
  render(<GoogleMap initialCamera={camera} onViewportChange={onViewportChange} />);
  await waitFor(() =>
    expect(onViewportChange).toHaveBeenCalledWith(
      expect.objectContaining({ lat: expect.closeTo(50), lng: expect.closeTo(6) }),
    ),
  );

  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {
    latitude: -17,
    longitude: 179.5,
    latitudeDelta: 2,
    longitudeDelta: -358,
  });
  expect(onViewportChange.mock.lastCall[0].bounds).toEqual({
    south: -18,
    north: -16,
    west: 178.5,
    east: -179.5,
  });
});

test('a tap on a marker is not a tap on the map, and a move is animated', async () => {
  const [onPress, ref] = [jest.fn(), createRef()];
  render(<GoogleMap ref={ref} initialCamera={camera} onPress={onPress} />);
  const coordinate = { latitude: 1, longitude: 2 };
  fireEvent.press(screen.getByTestId('map'), { nativeEvent: { coordinate, action: 'marker-press' } });
  fireEvent.press(screen.getByTestId('map'), { nativeEvent: { coordinate } });
  await ref.current.moveTo({ lat: 1, lng: 2, zoom: 12 });

  expect(onPress.mock.calls).toEqual([[{ lat: 1, lng: 2 }]]);
  expect(nativeMap.animateCamera).toHaveBeenCalledWith(
    expect.objectContaining({ center: coordinate, zoom: 12 }),
    { duration: 350 },
  );
});

test('a zone whose corner was dragged is a new native polygon', () => {
  const withCorner = (corner) => (
    <GoogleMap
      initialCamera={camera}
      zones={[
        {
          id: 'z',
          bounds: { south: 50, north: 52, west: 6, east: 8 },
          polygon: { coordinates: [[[6, 50], [8, 50], corner, [6, 50]]] },
        },
      ]}
    />
  );
  const { rerender } = render(withCorner([6, 52]));
  const first = screen.getByTestId('polygon');
  rerender(withCorner([6, 52]));
  expect(screen.getByTestId('polygon') === first).toBe(true);
  rerender(withCorner([7, 52]));
  expect(screen.getByTestId('polygon') === first).toBe(false);
});

test('with Reduce Motion, a move is a jump', async () => {
  const ref = createRef();
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  render(<GoogleMap ref={ref} initialCamera={camera} />);
  await ref.current.moveTo({ lat: 1, lng: 2, zoom: 9 });
  expect(nativeMap.setCamera).toHaveBeenCalledWith(expect.objectContaining({ zoom: 9 }));
});
