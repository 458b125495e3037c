import { LogManager } from '@maplibre/maplibre-react-native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { MapView as PhoneMapView } from '@/platform/phone/map/MapView';

import { FakeMapOverlay, FakeMapView } from '../fakes/map/FakeMapView';
import { buildComputedRoadContents, STALENESS_CAUSES } from '../support/exportSite';
import { buildPoint, buildProject } from '../support/records';
import { renderApp } from '../support/renderApp';
import { fillFields, pressButton, pressText, renderProject } from '../support/screenSteps';
import { buildSite } from '../support/site';
import { MINIMAL_VECTOR_TILE } from '../support/tileServer';

const mockJumpTo = jest.fn();

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'NativeMap',
  Camera({ ref }) {
    jest.requireActual('react').useImperativeHandle(ref, () => ({ jumpTo: mockJumpTo }));
    return null;
  },
  LogManager: { onLog: jest.fn() },
}));

const getMapProps = () => screen.getByTestId('map').props;
const listSourceIds = () => Object.keys(getMapProps().mapStyle.sources);
const listPointNames = () =>
  screen.queryAllByTestId('map-point').map(({ props }) => props.children);
const pressSave = () =>
  act(async () => {
    fireEvent.press(screen.getByLabelText('Save'));
    await jest.runOnlyPendingTimersAsync();
  });

async function openCapture(overrides = {}) {
  const site = buildSite();
  const project = buildProject({ id: 'site', georeference: site.project.georeference });
  const datasets = site.datasets.map((dataset) => ({ ...dataset, projectId: project.id }));
  const points = [
    buildPoint(project.id, 'BM1', { e: 334_350, n: 6_250_940 }),
    buildPoint(project.id, 'BM2', { e: 334_900, n: 6_251_400 }),
  ];
  const { services } = await renderProject('/capture', { project, points, datasets }, overrides);
  await screen.findByText('E 334360');
  return services;
}

test('a fix renders only the marker, until following has to recentre', async () => {
  const MapView = jest.fn(FakeMapView);
  const MapOverlay = jest.fn(FakeMapOverlay);
  const { locationControl } = await openCapture({ MapView, MapOverlay });
  await act(() => jest.runOnlyPendingTimersAsync());
  MapView.mockClear();
  MapOverlay.mockClear();

  act(() => locationControl.emitFix({ latitude: -33.86882 }));
  expect(MapView).not.toHaveBeenCalled();
  expect(MapOverlay.mock.calls.map(([{ id }]) => id)).toEqual(['position']);

  act(() => locationControl.emitFix({ latitude: -33.8692 }));
  expect(getMapProps().camera.centre.latitude).toBe(-33.8692);
});

test('draws the kerb and the road of the site', async () => {
  await openCapture();
  const getLines = () => screen.UNSAFE_getAllByProps({ id: 'linework' })[0].props.data.features;
  await waitFor(() => expect(getLines()).toHaveLength(2));
});

test.each(STALENESS_CAUSES)(
  '%s removes the outline and alignment of a calculation',
  async (_cause, buildChanges) => {
    const contents = buildComputedRoadContents();
    const { store } = await renderProject('/capture', contents);
    const countLines = () =>
      ['figure', 'linework'].map(
        (id) => screen.UNSAFE_getAllByProps({ id })[0].props.data.features.length,
      );
    await waitFor(() => expect(countLines()).not.toContain(0));

    act(() => void store.write('site', buildChanges(contents)));
    await waitFor(() => expect(countLines()).toEqual([0, 0]));
  },
);

test('Fit shows every point and stops following until Follow is pressed', async () => {
  const { locationControl } = await openCapture();
  expect(listPointNames()).toEqual(['BM1']);
  await pressButton('Fit all points');
  act(() => locationControl.emitFix({ latitude: -33.9 }));
  expect(listPointNames()).toEqual(['BM1', 'BM2']);

  await pressButton('Follow my position');
  await pressButton('Zoom in');
  expect(getMapProps().camera).toMatchObject({ centre: { latitude: -33.9 }, zoom: 19 });
});

test('the online source is in the style only when enabled, connected and working', async () => {
  const { networkMonitor } = await openCapture();
  expect(listSourceIds()).toEqual(['world']);
  await pressButton('Map layers');
  fireEvent.press(screen.getByRole('switch', { name: 'Online map' }));
  await pressButton('Close');
  await waitFor(() => expect(listSourceIds()).toEqual(['world', 'online']));
  expect(screen.getByText(/OpenFreeMap © OpenMapTiles/)).toBeOnTheScreen();

  act(() => getMapProps().onTileFailure('online'));
  expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
  expect(listSourceIds()).toEqual(['world']);

  act(() => networkMonitor.setConnected(false));
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(listSourceIds()).toEqual(['world']);
  act(() => networkMonitor.setConnected(true));
  expect(listSourceIds()).toEqual(['world', 'online']);

  act(() => getMapProps().onStartFailure());
  expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
  expect(screen.getByTestId('plain-map', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('the layer sheet leads to a download of the area around the project', async () => {
  const { tileStore } = await openCapture({
    requestTile: async () => new Response(MINIMAL_VECTOR_TILE),
  });
  await pressButton('Map layers');
  await pressButton('Download offline map area');
  await pressButton('Download');
  expect(await screen.findByText('Road A is ready to use offline')).toBeOnTheScreen();
  expect([...tileStore.tiles.keys()].join()).toContain('/14-15073-9831');

  await pressButton('Actions for Road A');
  await pressText('Rename');
  await fillFields({ 'Area name': 'Harbour' });
  await pressSave();
  await pressText('Harbour');
  await waitFor(() => expect(listSourceIds()).toEqual(['world', 'stored']));
});

test('a tile address without its placeholders is refused beside the field', async () => {
  renderApp({ url: '/offline-maps' });
  await pressText('Tile address');
  fireEvent.changeText(await screen.findByDisplayValue(''), 'http://127.0.0.1/tiles.json');
  await pressSave();
  expect(await screen.findByText('The address needs {z}, {x} and {y}.')).toBeOnTheScreen();
});

test('the phone map tells gestures from its own moves, and reads tile failures from the log', async () => {
  const props = {
    mapStyle: { version: 8, sources: {}, layers: [] },
    fonts: {},
    camera: { centre: { latitude: -33, longitude: 151 }, zoom: 18 },
    onGestureStart: jest.fn(),
    onGestureEnd: jest.fn(),
    onTileFailure: jest.fn(),
  };
  render(<PhoneMapView {...props} />);
  const nativeMap = await waitFor(() => screen.UNSAFE_getByType('NativeMap'));
  expect(mockJumpTo).not.toHaveBeenCalled();
  fireEvent(nativeMap, 'didFinishLoadingStyle');

  for (const userInteraction of [false, true]) {
    const nativeEvent = { userInteraction, animated: true, center: [152, -34], zoom: 17 };
    fireEvent(nativeMap, 'regionWillChange', { nativeEvent });
    fireEvent(nativeMap, 'regionDidChange', { nativeEvent });
  }
  expect(props.onGestureEnd.mock.calls).toEqual([
    [{ centre: { latitude: -34, longitude: 152 }, zoom: 17 }],
  ]);
  screen.rerender(<PhoneMapView {...props} camera={props.onGestureEnd.mock.lastCall[0]} />);
  expect(mockJumpTo.mock.calls).toEqual([[{ center: [151, -33], zoom: 18 }]]);

  const [handleLog] = LogManager.onLog.mock.lastCall;
  handleLog({
    message: 'Failed to load tile 14/15073/9831=>18 for source online: HTTP status code 500',
  });
  expect(props.onTileFailure).toHaveBeenCalledWith('online');
});
