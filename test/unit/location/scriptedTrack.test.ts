import { computeLocalOffset } from '@/domain/gnss/localOffset';

import { createScriptedTrack } from '../../../dev/location/scriptedTrack';

const START = { latitude: -33.8688, longitude: 151.2093 };

test.each([
  ['on the site', { latitude: -33.868, longitude: 151.21 }],
  ['on another continent', { latitude: -1.2921, longitude: 36.8219 }],
])('the track reaches a destination %s within 30 s', (_, destination) => {
  const track = createScriptedTrack(START);
  track.setDestination(destination);
  for (let second = 0; second < 30; second++) track.advanceStep();
  const { e, n } = computeLocalOffset(destination, track.getSample().coords);
  expect(Math.hypot(e, n)).toBeLessThan(0.01);
});
