import { fireEvent, screen } from '@testing-library/react-native';

const HIDDEN = { includeHiddenElements: true };

/** With the map's margins this fits `buildPlanProject()` at 3 dp per metre, with point A at (40, 436). */
const MAP_LAYOUT = { width: 350, height: 520 };

export async function layOutMap(layout = MAP_LAYOUT) {
  fireEvent(await screen.findByTestId('site-map'), 'layout', { nativeEvent: { layout } });
  await screen.findByTestId('map-drawing', HIDDEN);
}

export function getMapDrawing() {
  return screen.getByTestId('map-drawing', HIDDEN).props.children.props.drawing;
}

export function listMapTexts() {
  return getMapDrawing().texts.map(({ text }) => text);
}

/** Taps a position of `buildPlanProject()` while the whole site is fitted. */
export async function tapPosition(e, n) {
  const [x, y] = [40 + 3 * (e - 1000), 436 - 3 * (n - 2000)];
  const touch = { locationX: x, locationY: y, pageX: x, pageY: y + 100 };
  const surface = await screen.findByLabelText(/^Map of/);
  fireEvent(surface, 'responderGrant', { nativeEvent: { ...touch, touches: [touch] } });
  fireEvent(surface, 'responderRelease', { nativeEvent: { ...touch, touches: [] } });
}
