import { LogManager } from '@maplibre/maplibre-react-native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { MapView as PhoneMapView } from '@/platform/phone/map/MapView';

import { getMapDrawing, layOutMap, listMapTexts } from '../support/mapSteps';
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

const HIDDEN = { includeHiddenElements: true };
const getMapProps = () => screen.getAllByTestId('map', HIDDEN).at(-1).props;
const listSourceIds = () => Object.keys(getMapProps().mapStyle.sources);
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
  await layOutMap();
  await waitFor(() => expect(listMapTexts()).toContain('E 334360'));
  return services;
}

test('a fix redraws only the marker, until following has to recentre', async () => {
  const { locationControl } = await openCapture();
  await act(() => jest.runOnlyPendingTimersAsync());
  const drawing = getMapDrawing();
  expect(drawing.paths.map(({ stroke }) => stroke)).toEqual(
    expect.arrayContaining(['black', 'blue']),
  );

  act(() => locationControl.emitFix({ latitude: -33.86882 }));
  expect(getMapDrawing()).toBe(drawing);
  await act(async () => locationControl.emitFix({ latitude: -33.8695 }));
  expect(listMapTexts()).toContain('N 6250860');
});

test('Fit shows every point and stops following until Follow is pressed', async () => {
  const { locationControl } = await openCapture();
  const listPointNames = () =>
    listMapTexts()
      .filter((text) => text.startsWith('BM'))
      .sort();
  expect(listPointNames()).toEqual(['BM1']);
  await pressButton('Fit all');
  await act(async () => locationControl.emitFix({ latitude: -33.9 }));
  expect(listPointNames()).toEqual(['BM1', 'BM2']);

  await pressButton('Follow my position');
  await pressButton('Zoom in');
  expect(listPointNames()).toEqual([]);
  expect(screen.getByLabelText('Following my position')).toBeOnTheScreen();
});

test('the online source is in the style only when enabled, connected and working', async () => {
  const { networkMonitor } = await openCapture();
  expect(screen.queryByTestId('map', HIDDEN)).not.toBeOnTheScreen();
  await pressButton('Layers');
  await pressText('Base map');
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
  expect(listMapTexts()).toContain('BM1');
});

test('the layer sheet leads to a download of the area around the project', async () => {
  const { tileStore } = await openCapture({
    requestTile: async () => new Response(MINIMAL_VECTOR_TILE),
  });
  await pressButton('Layers');
  await pressText('Base map');
  await pressButton('Download offline map area');
  await pressButton('Download');
  expect(await screen.findByText('Road A is ready to use offline')).toBeOnTheScreen();
  expect([...tileStore.tiles.keys()].join()).toContain('/14-15073-9831');

  await pressButton('Actions for Road A');
  await pressText('Rename');
  await fillFields({ 'Area name': 'Harbour' });
  await pressSave();
  await pressText('Harbour');
  await waitFor(() => expect(listSourceIds()).toEqual(['world', 'stored-0']));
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
  expect(mockJumpTo.mock.calls).toEqual([[{ center: [151, -33], zoom: 18, bearing: 0 }]]);

  const [handleLog] = LogManager.onLog.mock.lastCall;
  handleLog({
    message: 'Failed to load tile 14/15073/9831=>18 for source online: HTTP status code 500',
  });
  expect(props.onTileFailure).toHaveBeenCalledWith('online');
});
